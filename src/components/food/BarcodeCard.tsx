import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/spacing';
import { formatGtin, type Gtin } from '@/domain/barcode';

interface BarcodeCardProps {
  gtin: Gtin;
  /** True if the barcode was scanned and no food has it. */
  isUnknown: boolean;
  onRemove(): void;
}

export function BarcodeCard({ gtin, isUnknown, onRemove }: BarcodeCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <CardHeading
          icon="barcode-outline"
          title={isUnknown ? 'Barcode not found' : formatGtin(gtin)}
          subtitle={
            isUnknown
              ? `Type the label once, and ${formatGtin(gtin)} will find it from then on.`
              : 'A scan of this barcode gives your food.'
          }
        />
      </View>
      <IconButton
        label="Remove barcode"
        icon="close"
        size={20}
        color="textMuted"
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingRight: SPACING.xs },
  heading: { flex: 1 },
});
