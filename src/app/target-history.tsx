import { useState } from 'react';
import { FlatList } from 'react-native';

import { TargetRow } from '@/components/settings/TargetRow';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { SCREEN_SCROLL_PROPS } from '@/components/ui/ScreenScrollView';
import type { Target } from '@/domain/target';
import { describeTargetRemoval } from '@/domain/targetText';
import { useControlWrite } from '@/hooks/queries/controlWrite';
import { createDeleteTargetWrite, useTargets } from '@/hooks/queries/targets';

export default function TargetHistoryRoute() {
  const targets = useTargets();
  const submitWrite = useControlWrite();
  const [targetToRemove, setTargetToRemove] = useState<Target | null>(null);
  const removalIndex = targets.findIndex((target) => target === targetToRemove);
  return (
    <Screen header={<StackHeader title="Target history" />}>
      <FlatList
        {...SCREEN_SCROLL_PROPS}
        data={[...targets].reverse()}
        keyExtractor={(target) => target.effectiveFrom}
        renderItem={({ item: target, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === targets.length - 1}>
            <TargetRow target={target} onRemove={() => setTargetToRemove(target)} />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="flag-outline"
            title="No targets yet"
            message="Each target that you save in Settings is listed here, with its start date."
          />
        }
      />
      {removalIndex >= 0 && (
        <ConfirmDialog
          title="Remove this target?"
          message={describeTargetRemoval(targets, removalIndex)}
          confirmLabel="Remove"
          onConfirm={() => {
            setTargetToRemove(null);
            submitWrite(createDeleteTargetWrite(targets[removalIndex]!));
          }}
          onCancel={() => setTargetToRemove(null)}
        />
      )}
    </Screen>
  );
}
