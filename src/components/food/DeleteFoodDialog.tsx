import { useState } from 'react';

import { ConfirmDialog, type ConfirmHandlers } from '@/components/ui/ConfirmDialog';
import { SubmitButton } from '@/components/ui/SubmitButton';
import type { UserFood } from '@/domain/userFood';
import type { Submission } from '@/hooks/queries/submission';
import { createDeleteFoodWrite } from '@/hooks/queries/userFoods';

export function DeleteFoodDialog({ food, ...handlers }: { food: UserFood } & ConfirmHandlers) {
  return (
    <ConfirmDialog
      title={food.recipe ? 'Delete this recipe?' : 'Delete this food?'}
      message={`“${food.name}” will be removed from My Foods. Past entries stay in your diary.`}
      confirmLabel="Delete"
      {...handlers}
    />
  );
}

export function DeleteFoodButton({ food, submission }: { food: UserFood; submission: Submission }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SubmitButton
        action="delete"
        label={food.recipe ? 'Delete recipe' : 'Delete food'}
        icon="trash-outline"
        variant="danger"
        submission={submission}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteFoodDialog
          food={food}
          onConfirm={() => {
            setIsConfirming(false);
            submission.submit(createDeleteFoodWrite(food));
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
