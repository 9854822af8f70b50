import * as v from 'valibot';

import { PER_100_SERVING_TEXT } from '@/domain/amounts/labelAmount';
import { FOOD_CATEGORIES } from '@/domain/foodCategory';
import { toFoodFormValues } from '@/domain/foodForm';
import type { UserFood, UserFoodFields } from '@/domain/userFood';
import { useInitialSodiumUnit } from '@/hooks/queries/settings';
import { useSaveFood } from '@/hooks/queries/userFoods';

import {
  createConstantSchema,
  nameFieldSchema,
  optionalQuantityFieldSchema,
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

export const foodFormSchema = v.pipe(
  v.variant('basis', [
    v.object({
      ...sharedFields,
      basis: v.literal('serving'),
      servingText: servingTextFieldSchema,
      weightText: optionalQuantityFieldSchema,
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
  const { submission, saveFood } = useSaveFood(existingFood);
  const initialValues = toFoodFormValues(initialFields, useInitialSodiumUnit());
  const { form, hasChanges, handleSubmit } = useSchemaForm(foodFormSchema, initialValues);

  return { form, hasChanges, submission, submitForm: handleSubmit(saveFood) };
}
