import { createContext } from 'react';

import { FoodIcon } from '@/components/food/FoodIcon';
import { AmountText } from '@/components/ui/Amount';
import { Text } from '@/components/ui/Text';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import { formatInteger } from '@/domain/amountText';
import type { Food } from '@/domain/food';

interface SearchRowContent {
  food: Food;
  title: string;
  qualifiers: string;
  brand: string | null | undefined;
  servingText: string;
  sodiumMg: number;
}

export const SearchRowContext = createContext<SearchRowContent | null>(null);

/**
 * The content props of a result's ListRow. These elements are constant and read SearchRowContext,
 * so a keystroke replaces a row's strings without rendering the views and texts around them.
 */
export const SEARCH_ROW_SLOTS = {
  leading: <RowIcon />,
  title: <RowTitle />,
  subtitle: <RowSubtitle />,
  trailing: (
    <AmountText>
      <RowSodium />
    </AmountText>
  ),
};

function useRowContent() {
  return useRequiredContext(SearchRowContext, 'SearchRowContext');
}

function RowIcon() {
  const { name, category } = useRowContent().food;
  return <FoodIcon name={name} category={category} />;
}

function RowTitle() {
  return useRowContent().title;
}

function RowSubtitle() {
  const { qualifiers, brand, servingText } = useRowContent();
  if (!brand) return qualifiers ? `${qualifiers}\n${servingText}` : servingText;
  return (
    <>
      <Text variant="secondary" weight="semibold">
        {brand}
      </Text>
      {` · ${servingText}`}
    </>
  );
}

function RowSodium() {
  return formatInteger(useRowContent().sodiumMg);
}
