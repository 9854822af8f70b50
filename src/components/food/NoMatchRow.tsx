import { MenuRow } from '@/components/ui/MenuRow';
import { RowGroup } from '@/components/ui/RowGroup';

export function NoMatchRow({ name, onPress }: { name: string; onPress(): void }) {
  return (
    <RowGroup>
      <MenuRow
        icon="add"
        title="No match — add your own food"
        subtitle={name === '' ? undefined : `Save “${name}” to My Foods`}
        onPress={onPress}
      />
    </RowGroup>
  );
}
