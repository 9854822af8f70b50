import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';
import type { LoggableFood } from '@/domain/amounts/loggableFood';
import { parseFdcId } from '@/domain/bundledFood';

import { FoodIcon } from './FoodIcon';

/** A name longer than this is set smaller, so that the controls under it stay in view. */
const LONG_NAME_LENGTH = 44;

/** A food's name and where its value comes from. */
export function FoodHeading({ food }: { food: LoggableFood }) {
  const { id, category, product } = food;
  const { name } = product ?? food;
  const { showsIconTiles } = useTheme();
  const fdcId = parseFdcId(id);
  const ownKind = food.foodKind === 'recipe' ? 'My recipe' : 'My food';
  return (
    <View style={styles.heading}>
      {showsIconTiles && <FoodIcon name={name} category={category} isLarge />}
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={name.length > LONG_NAME_LENGTH ? 'amount' : 'title'}
          maxScale={1.6}
        >
          {name}
        </Text>
        <Text variant="secondary" color="textMuted" maxScale={1.3}>
          {[product?.brand, fdcId === null ? ownKind : `USDA FoodData Central · ${fdcId}`]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
