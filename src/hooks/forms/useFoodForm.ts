import * as v from 'valibot';

import { useServices } from '@/contexts/services';
import { FOOD_CATEGORIES } from '@/domain/foodCategory';
import type { FoodFormValues } from '@/domain/foodForm';
import {
  createUserFood,
  reviseUserFood,
  type UserFood,
  type UserFoodFields,
} from '@/domain/userFood';
import { useFormWrite } from '@/hooks/queries/submission';
import { createSaveFoodWrite } from '@/hooks/queries/userFoods';

import { nameFieldSchema, servingTextFieldSchema, sodiumFieldSchema } from './fieldSchemas';
import { useSchemaForm } from './useSchemaForm';

export const foodFormSchema = v.pipe(
  v.object({
    name: nameFieldSchema,
    servingText: servingTextFieldSchema,
    sodium: sodiumFieldSchema,
    category: v.nullable(v.picklist(FOOD_CATEGORIES)),
  }),
  v.transform(({ sodium, ...fields }): UserFoodFields => ({
    ...fields,
    sodiumMgPerServing: sodium,
  })),
);

export function useFoodForm(initialValues: FoodFormValues, existingFood: UserFood | undefined) {
  const { clock, generateId } = useServices();
  const submission = useFormWrite();
  const { form, hasChanges, handleSubmit } = useSchemaForm(foodFormSchema, initialValues);

  const submitForm = handleSubmit((fields) => {
    const now = clock.getCurrentTime();
    const food = existingFood
      ? reviseUserFood(existingFood, fields, now)
      : createUserFood(generateId(), fields, now);
    submission.submit(createSaveFoodWrite(food, existingFood));
  });

  return { form, hasChanges, submission, submitForm };
}
