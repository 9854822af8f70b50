import type { ColorToken } from '@/constants/colors';
import { createStylesHook } from '@/contexts/theme';

import { Icon, type IconName } from './Icon';
import { createTileStyle } from './iconTile';
import { ListRow } from './ListRow';

interface MenuRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress(): void;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function MenuRow({ icon, title, subtitle, onPress, isDisabled, isBusy }: MenuRowProps) {
  return (
    <ListRow
      label={subtitle ? `${title}, ${subtitle}` : title}
      title={title}
      subtitle={subtitle}
      leading={<MenuIcon name={icon} color={isDisabled ? 'textMuted' : 'accent'} />}
      accessoryIcon="chevron-forward"
      onPress={onPress}
      isDisabled={isDisabled}
      isBusy={isBusy}
    />
  );
}

export function MenuIcon({ name, color = 'accent' }: { name: IconName; color?: ColorToken }) {
  return <Icon name={name} color={color} style={useStyles().tile} />;
}

const useStyles = createStylesHook((colors) => ({ tile: createTileStyle(colors.accentTint) }));
