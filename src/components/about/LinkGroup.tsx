import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServices } from '@/contexts/services';
import { showToast } from '@/stores/toastStore';

import type { AboutLink } from './aboutLinks';

export function LinkGroup({ links }: { links: AboutLink[] }) {
  const { openLink, logError } = useServices();
  function showOpenError(error: unknown) {
    logError('openLink', error);
    showToast("Couldn't open a browser");
  }
  return (
    <RowGroup>
      {links.map(({ title, subtitle, url }) => (
        <ListRow
          key={url}
          role="link"
          label={`${title}, ${subtitle}`}
          title={title}
          subtitle={subtitle}
          accessoryIcon="open-outline"
          onPress={() => void openLink(url).catch(showOpenError)}
        />
      ))}
    </RowGroup>
  );
}
