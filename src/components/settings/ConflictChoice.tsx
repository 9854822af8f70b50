import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useClock } from '@/contexts/clock';
import { formatCount } from '@/domain/amountText';
import { describeConflicts } from '@/domain/conflictText';
import type { ConflictWinner, MergeSummary } from '@/domain/diaryMerge';

const WINNER_OPTIONS = [
  { value: 'device', label: 'Keep this phone’s' },
  { value: 'file', label: 'Use the file’s' },
] as const;
const CONFLICTS_PER_PAGE = 10;

interface ConflictChoiceProps {
  conflicts: MergeSummary['conflicts'];
  winner: ConflictWinner;
  onChange(winner: ConflictWinner): void;
}

/** Names each record in which a backup file differs from the diary. One choice decides them all. */
export function ConflictChoice({ conflicts, winner, onChange }: ConflictChoiceProps) {
  const { uses24HourClock } = useClock();
  const [shownCount, setShownCount] = useState(CONFLICTS_PER_PAGE);
  const descriptions = describeConflicts(conflicts, uses24HourClock);
  const getSideProps = (side: ConflictWinner) =>
    ({ variant: 'secondary', color: side === winner ? 'text' : 'textMuted' }) as const;
  return (
    <>
      <Text role="heading" variant="amount">
        {formatCount(descriptions.length, 'difference')}
      </Text>
      <SegmentedControl
        label="Where they differ"
        options={WINNER_OPTIONS}
        value={winner}
        onChange={onChange}
      />
      {descriptions.slice(0, shownCount).map(({ title, device, file }, index) => (
        <View key={index} accessible>
          <Text weight="semibold">{title}</Text>
          <Text {...getSideProps('device')}>{`This phone: ${device}`}</Text>
          <Text {...getSideProps('file')}>{`File: ${file}`}</Text>
        </View>
      ))}
      {descriptions.length > shownCount && (
        <Button label="Show more" variant="plain" onPress={() => setShownCount(shownCount * 3)} />
      )}
    </>
  );
}
