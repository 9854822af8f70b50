import * as v from 'valibot';

import { useServices } from '@/contexts/services';
import { PER_100_SERVING_TEXT } from '@/domain/amounts/labelAmount';
import { FOOD_CATEGORIES } from '@/domain/foodCategory';
import { toFoodFormValues } from '@/domain/foodForm';
import {
  createUserFood,
  reviseUserFood,
  type UserFood,
  type UserFoodFields,
} from '@/domain/userFood';
import { useInitialSodiumUnit } from '@/hooks/queries/settings';
import { useFormWrite } from '@/hooks/queries/submission';
import { createSaveFoodWrite } from '@/hooks/queries/userFoods';

import {
  createConstantSchema,
  nameFieldSchema,
  quantityFieldSchema,
  servingTextFieldSchema,
  sodiumFieldSchema,
} from './fieldSchemas';
import { useSchemaForm } from './useSchemaForm';

const sharedFields = {
  barcode: v.nullable(v.string()),
  name: nameFieldSchema,
  sodium: sodiumFieldSchema,
  category: v.nullable(v.picklist(FOOD_CATEGORIES)),
};
const weightFieldSchema = v.lazy((text) =>
  String(text).trim() === '' ? createConstantSchema(undefined) : quantityFieldSchema,
);

export const foodFormSchema = v.pipe(
  v.variant('basis', [
    v.object({
      ...sharedFields,
      basis: v.literal('serving'),
      servingText: servingTextFieldSchema,
      weightText: weightFieldSchema,
    }),
    v.object({
      ...sharedFields,
      basis: v.literal('per100'),
      servingText: createConstantSchema(PER_100_SERVING_TEXT),
      weightText: createConstantSchema(undefined),
    }),
  ]),
  v.transform(({ name, category, servingText, weightText, sodium, barcode }): UserFoodFields => ({
    name,
    category,
    servingText,
    sodiumMgPerServing: sodium,
    ...(weightText && { servingGrams: weightText }),
    ...(barcode && { barcode }),
  })),
);

export function useFoodForm(
  initialFields: Partial<UserFoodFields>,
  existingFood: UserFood | undefined,
) {
  const { clock, generateId } = useServices();
  const submission = useFormWrite();
  const initialValues = toFoodFormValues(initialFields, useInitialSodiumUnit());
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
