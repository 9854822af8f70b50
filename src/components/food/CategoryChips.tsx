import { Chip } from '@/components/ui/Chip';
import { FOOD_CATEGORIES, type FoodCategory } from '@/domain/foodCategory';

interface CategoryChipsProps {
  /** The label of the chip that selects no category. */
  noCategoryLabel: string;
  value: FoodCategory | null;
  onChange(category: FoodCategory | null): void;
}

export function CategoryChips({ noCategoryLabel, value, onChange }: CategoryChipsProps) {
  return (
    <>
      <Chip label={noCategoryLabel} isSelected={value === null} onPress={() => onChange(null)} />
      {FOOD_CATEGORIES.map((category) => (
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
