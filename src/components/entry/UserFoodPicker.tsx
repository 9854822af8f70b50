import { FoodHeading } from '@/components/food/FoodHeading';
import type { CalendarDate } from '@/domain/calendarDate';
import { createUserFoodDraft } from '@/domain/entry';
import type { UserFood } from '@/domain/userFood';

import { ServingSheet } from './ServingSheet';

export function UserFoodPicker({ food, date }: { food: UserFood; date: CalendarDate | undefined }) {
  return (
    <ServingSheet
      draft={createUserFoodDraft(food, 1)}
      initialDate={date}
      header={
        <FoodHeading
          foodId={food.id}
          name={food.name}
          category={food.category}
          servingText={food.servingText}
        />
      }
    />
  );
}
