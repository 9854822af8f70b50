import { router } from 'expo-router';

import { UserFoodList } from '@/components/food/UserFoodList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useUserFoods } from '@/hooks/queries/userFoods';
import { getNewRecipeHref } from '@/hooks/ui/navigation';

const openNewFood = () => router.navigate('/food/new');

export default function MyFoodsRoute() {
  const query = useUserFoods();
  const addButtons = (
    <>
      <IconButton
        label="New recipe"
        icon="restaurant-outline"
        size={22}
        color="accent"
        background="accentTint"
        onPress={() => router.navigate(getNewRecipeHref({}))}
      />
      <IconButton
        label="New food"
        icon="add"
        color="onAccent"
        background="accent"
        onPress={openNewFood}
      />
    </>
  );
  return (
    <Screen header={<TabHeader title="My Foods" trailing={addButtons} />}>
      <QueryContent query={query}>
        {(foods) =>
          foods.length > 0 ? (
            <UserFoodList foods={foods} />
          ) : (
            <ScreenScrollView>
              <EmptyState
                icon="bookmarks-outline"
                title="No foods of your own yet"
                message="Save a label or a recipe once, and it comes first in search."
                action={{ label: 'Add a food', onPress: openNewFood }}
              />
            </ScreenScrollView>
          )
        }
      </QueryContent>
    </Screen>
  );
}
