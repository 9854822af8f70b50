import { createChange } from '@/domain/diaryChange';
import type { UserFood } from '@/domain/userFood';
import { createChangeWrite, type DiaryWrite } from '@/services/diaryWrite';
import { showToast } from '@/stores/toastStore';

import { useFormQuery, useScreenQuery } from './screenQuery';

export function useUserFoods() {
  return useScreenQuery(['userFoods'], ['userFoods'], (repository) => repository.listUserFoods());
}

export function useEditedUserFood(id: string) {
  return useFormQuery(['userFood', id], (repository) => repository.getUserFood(id));
}

export function createSaveFoodWrite(food: UserFood, previousFood?: UserFood): DiaryWrite {
  const change = createChange(
    { userFoods: previousFood ? [previousFood] : [] },
    { userFoods: [food] },
  );
  return createChangeWrite(change, {
    action: 'save',
    subject: food.name,
    onSuccess: () => showToast(`Saved to My Foods · ${food.name}`),
  });
}

export function createDeleteFoodWrite(food: UserFood): DiaryWrite {
  return createChangeWrite(createChange({ userFoods: [food] }, {}), {
    action: 'delete',
    subject: food.name,
    hasHaptic: true,
    onSuccess: () => showToast(`Deleted ${food.name}`),
  });
}
