import { useMemo } from 'react';

import { useServices } from '@/contexts/services';
import type { UserFoodFields } from '@/domain/foodForm';
import type { UserFood } from '@/domain/userFood';
import type { DiaryRepository } from '@/repositories/diaryRepository';
import { showToast } from '@/stores/toastStore';

import { useDiaryQuery } from './useDiaryQuery';
import { useDiaryWrite } from './useDiaryWrite';

const readUserFoods = (repository: DiaryRepository) => repository.listUserFoods();

export function useUserFoods() {
  return useDiaryQuery(readUserFoods);
}

export function useUserFoodActions() {
  const { clock, generateId, playHaptic } = useServices();
  const writeDiary = useDiaryWrite();

  return useMemo(() => {
    /** Returns the record to save: a new food, or the next version of `existingFood`. */
    function buildUserFood(fields: UserFoodFields, existingFood?: UserFood): UserFood {
      const updatedAt = clock.getCurrentTime().toISOString();
      const { id, createdAt } = existingFood ?? { id: generateId(), createdAt: updatedAt };
      return { ...fields, id, createdAt, updatedAt };
    }

    async function saveUserFood(food: UserFood) {
      await writeDiary((repository) => repository.saveUserFood(food));
    }

    async function deleteUserFood(food: UserFood) {
      await writeDiary((repository) => repository.deleteUserFood(food.id));
      playHaptic();
      showToast({ message: `Deleted ${food.name}` });
    }

    return { buildUserFood, saveUserFood, deleteUserFood };
  }, [clock, generateId, playHaptic, writeDiary]);
}
