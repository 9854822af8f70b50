import { ConfirmDialog, type ConfirmHandlers } from '@/components/ui/ConfirmDialog';
import type { UserFood } from '@/domain/userFood';

export function DeleteFoodDialog({ food, ...handlers }: { food: UserFood } & ConfirmHandlers) {
  return (
    <ConfirmDialog
      title="Delete this food?"
      message={`“${food.name}” will be removed from My Foods. Past entries stay in your diary.`}
      confirmLabel="Delete"
      {...handlers}
    />
  );
}
