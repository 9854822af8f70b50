import { Chip } from '@/components/ui/Chip';
import { FOOD_CATEGORIES, type FoodCategory } from '@/domain/foodCategory';

interface CategoryChipsProps {
  /** The label of the chip that selects no category. */
  noCategoryLabel: string;
  value: FoodCategory | null;
  onChange(category: FoodCategory | null): void;
  maxCount?: number;
}

export function CategoryChips({
  noCategoryLabel,
  value,
  onChange,
  maxCount = Infinity,
}: CategoryChipsProps) {
  return (
    <>
      <Chip label={noCategoryLabel} isSelected={value === null} onPress={() => onChange(null)} />
      {FOOD_CATEGORIES.slice(0, maxCount - 1).map((category) => (
        <Chip
          key={category}
          label={category}
          isSelected={category === value}
          onPress={() => onChange(category === value ? null : category)}
        />
      ))}
    </>
  );
}
