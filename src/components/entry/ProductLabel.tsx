import { View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';
import { calculateAmountMg } from '@/domain/amounts/amount';
import { toLoggableProduct } from '@/domain/amounts/loggableFood';
import { formatMg } from '@/domain/amountText';
import type { Product } from '@/domain/product';

export function ProductLabel({ product, onCorrect }: { product: Product; onCorrect(): void }) {
  const styles = useStyles();
  const sodiumMg = calculateAmountMg({ quantity: 1, unit: toLoggableProduct(product).servings[0] });
  return (
    <View style={styles.label}>
      <View accessible style={styles.texts}>
        <Text weight="medium">{`${formatMg(sodiumMg)} in ${product.servingText}`}</Text>
        <Text
          variant="secondary"
          color="textMuted"
        >{`The maker’s figure${product.labelYear ? `, from ${product.labelYear}` : ''}. Labels change.`}</Text>
      </View>
      <Pressable label="My label differs" onPress={onCorrect} style={styles.action}>
        <Text variant="secondary" weight="semibold" color="accent" align="right">
          My label differs
        </Text>
      </Pressable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  action: { justifyContent: 'center' },
}));
