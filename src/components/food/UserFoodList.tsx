import { router } from 'expo-router';
import { useDeferredValue, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { KeyboardSpacer } from '@/components/ui/KeyboardSpacer';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { SCREEN_SCROLL_PROPS } from '@/components/ui/ScreenScrollView';
import { SearchField } from '@/components/ui/SearchField';
import { getDeleteActionProps, SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { SCREEN_PADDING, SPACING } from '@/constants/spacing';
import { formatMg } from '@/domain/amountText';
import type { UserFood } from '@/domain/userFood';
import { useControlWrite, useIsWritePending, useWriteListener } from '@/hooks/queries/controlWrite';
import { createDeleteFoodWrite } from '@/hooks/queries/userFoods';
import { getNewFoodHref } from '@/hooks/ui/navigation';
import { filterUserFoods } from '@/services/foodSearch';

import { DeleteFoodDialog } from './DeleteFoodDialog';
import { FoodIcon } from './FoodIcon';
import { NoMatchRow } from './NoMatchRow';

export function UserFoodList({ foods }: { foods: UserFood[] }) {
  const submitWrite = useControlWrite();
  const listRef = useRef<FlatList<UserFood>>(null);
  const [savedFoodId, setSavedFoodId] = useState<string | null>(null);
  const [text, setText] = useState('');
  const filterText = useDeferredValue(text).trim();
  const [foodToDelete, setFoodToDelete] = useState<UserFood | null>(null);
  // The food that was saved last is listed first, so that it is in view in a list of any length.
  const savedFoods = foods.filter(({ id }) => id === savedFoodId);
  const matchingFoods = [
    ...savedFoods,
    ...filterUserFoods(foods, filterText).filter(({ id }) => id !== savedFoodId),
  ];

  function changeText(nextText: string) {
    setText(nextText);
    setSavedFoodId(null);
  }

  useWriteListener(({ change }) => {
    const savedFood = change?.after.userFoods[0];
    if (!savedFood) return;
    setText('');
    setSavedFoodId(savedFood.id);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  });

  return (
    <>
      <View style={styles.filter}>
        <SearchField label="Search my foods" value={text} onChangeText={changeText} />
      </View>
      <FlatList
        {...SCREEN_SCROLL_PROPS}
        ListFooterComponent={KeyboardSpacer}
        ref={listRef}
        data={matchingFoods}
        // A keystroke then updates the rows, which is faster than mounting their gestures again.
        keyExtractor={(_food, index) => String(index)}
        windowSize={2}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matchingFoods.length - 1}>
            <UserFoodRow food={item} onDelete={setFoodToDelete} />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <NoMatchRow
            name={filterText}
            onPress={() => router.navigate(getNewFoodHref({ name: filterText }))}
          />
        }
      />
      {foodToDelete && (
        <DeleteFoodDialog
          food={foodToDelete}
          onConfirm={() => {
            setFoodToDelete(null);
            submitWrite(createDeleteFoodWrite(foodToDelete));
          }}
          onCancel={() => setFoodToDelete(null)}
        />
      )}
    </>
  );
}

function UserFoodRow({ food, onDelete }: { food: UserFood; onDelete(food: UserFood): void }) {
  const isPending = useIsWritePending([food.id]);
  const handleDelete = () => onDelete(food);
  return (
    <SwipeToDelete onDelete={handleDelete}>
      <ListRow
        label={`${food.name}, ${food.servingText}, ${formatMg(food.sodiumMgPerServing)}`}
        title={food.name}
        subtitle={
          food.recipe
            ? `Recipe · ${food.servingText} of ${food.recipe.servingCount}`
            : food.servingText
        }
        leading={<FoodIcon name={food.name} category={food.category} />}
        trailing={<Amount sodiumMg={food.sodiumMgPerServing} />}
        accessoryIcon="chevron-forward"
        isBusy={isPending}
        onPress={() => router.navigate({ pathname: '/food/[id]', params: { id: food.id } })}
        {...getDeleteActionProps(handleDelete)}
      />
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});
