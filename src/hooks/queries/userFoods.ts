import { queryOptions, useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { createChange } from '@/domain/diaryChange';
import {
  createUserFood,
  reviseUserFood,
  type UserFood,
  type UserFoodFields,
} from '@/domain/userFood';
import type { AppServices } from '@/services/appServices';
import { createChangeWrite, type DiaryWrite } from '@/services/diaryWrite';
import { showToast } from '@/stores/toastStore';

import { toQueryState, useFormQuery, useScreenQueryOptions } from './screenQuery';
import { useFormWrite } from './submission';

export function getUserFoodsQueryOptions({ repository }: AppServices) {
  return queryOptions({
    queryKey: ['userFoods'],
    queryFn: () => repository.listUserFoods(),
    meta: { resources: ['userFoods'] },
  });
}

export function useUserFoods() {
  const options = useScreenQueryOptions(['userFoods']);
  return toQueryState(useQuery({ ...options, ...getUserFoodsQueryOptions(useServices()) }));
}

export function useEditedUserFood(id: string) {
  return useFormQuery(['userFood', id], (repository) => repository.getUserFood(id));
}

/** Saves a form's fields as a new food, or over `existingFood`. */
export function useSaveFood(existingFood: UserFood | undefined) {
  const { clock, generateId } = useServices();
  const submission = useFormWrite();
  function saveFood(fields: UserFoodFields) {
    const now = clock.getCurrentTime();
    const food = existingFood
      ? reviseUserFood(existingFood, fields, now)
      : createUserFood(generateId(), fields, now);
    submission.submit(createSaveFoodWrite(food, existingFood));
  }
  return { submission, saveFood };
}

function createSaveFoodWrite(food: UserFood, previousFood?: UserFood): DiaryWrite {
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
