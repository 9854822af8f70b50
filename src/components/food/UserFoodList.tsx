import { router } from 'expo-router';
import { useState } from 'react';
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
import { runWithRetryToast } from '@/hooks/runWithRetryToast';
import { useUserFoodActions } from '@/hooks/useUserFoods';
import { filterUserFoods } from '@/services/foodSearch';

import { DeleteFoodDialog } from './DeleteFoodDialog';
import { FoodIcon } from './FoodIcon';
import { NoMatchRow } from './NoMatchRow';

export function UserFoodList({ foods }: { foods: UserFood[] }) {
  const { deleteUserFood } = useUserFoodActions();
  const [text, setText] = useState('');
  const [foodToDelete, setFoodToDelete] = useState<UserFood | null>(null);
  const matchingFoods = filterUserFoods(foods, text);

  return (
    <>
      <View style={styles.filter}>
        <SearchField label="Search my foods" value={text} onChangeText={setText} />
      </View>
      <FlatList
        {...SCREEN_SCROLL_PROPS}
        ListFooterComponent={KeyboardSpacer}
        data={matchingFoods}
        keyExtractor={(food) => food.id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matchingFoods.length - 1}>
            <UserFoodRow food={item} onDelete={() => setFoodToDelete(item)} />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <NoMatchRow
            name={text.trim()}
            onPress={() =>
              router.navigate({ pathname: '/food/new', params: { name: text.trim() } })
            }
          />
        }
      />
      {foodToDelete && (
        <DeleteFoodDialog
          food={foodToDelete}
          onConfirm={() => {
            setFoodToDelete(null);
            runWithRetryToast(() => deleteUserFood(foodToDelete));
          }}
          onCancel={() => setFoodToDelete(null)}
        />
      )}
    </>
  );
}

function UserFoodRow({ food, onDelete }: { food: UserFood; onDelete(): void }) {
  return (
    <SwipeToDelete onDelete={onDelete}>
      <ListRow
        label={`${food.name}, ${food.servingText}, ${formatMg(food.sodiumMgPerServing)}`}
        title={food.name}
        subtitle={food.servingText}
        leading={<FoodIcon category={food.category} />}
        trailing={<Amount sodiumMg={food.sodiumMgPerServing} />}
        accessoryIcon="chevron-forward"
        onPress={() => router.navigate(`/food/${encodeURIComponent(food.id)}`)}
        {...getDeleteActionProps(onDelete)}
      />
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});
