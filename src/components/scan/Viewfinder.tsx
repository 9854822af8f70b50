import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/InlineError';
import { InlineReadError } from '@/components/ui/QueryFallback';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { RADIUS, SCREEN_PADDING } from '@/constants/spacing';
import { useServices } from '@/contexts/services';
import { createStylesHook } from '@/contexts/theme';
import { listGtins } from '@/domain/barcode';
import type { Destination } from '@/domain/destination';
import { useBarcodeResult } from '@/hooks/queries/foods';
import { getBarcodeHref } from '@/hooks/ui/navigation';
import type { BarcodeCameraProps } from '@/services/appServices';

import { MISREAD_MESSAGE, PRODUCT_ERROR_MESSAGE } from './barcodeMessages';

interface ViewfinderProps extends Omit<BarcodeCameraProps, 'onScan'> {
  destination: Destination;
}

/** The first readable barcode replaces this screen, so it opens its food once. */
export function Viewfinder({ destination, ...cameraProps }: ViewfinderProps) {
  const styles = useStyles();
  const { scanner, playHaptic } = useServices();
  const isFocused = useIsFocused();
  const [digits, setDigits] = useState<string | null>(null);
  const [isMisread, setIsMisread] = useState(false);

  function handleScan(scannedDigits: string) {
    const isReadable = listGtins(scannedDigits).length > 0;
    setIsMisread(!isReadable);
    if (isReadable) setDigits((current) => current ?? scannedDigits);
  }

  useEffect(() => {
    if (digits !== null) playHaptic();
  }, [digits, playHaptic]);

  return (
    <View style={styles.viewfinder}>
      {isFocused && digits === null && <scanner.Camera {...cameraProps} onScan={handleScan} />}
      <View style={styles.overlay}>
        <View style={styles.frame} />
        <Card>
          {digits !== null && <BarcodeLookup digits={digits} destination={destination} />}
          {digits === null && isMisread && (
            <InlineError message={MISREAD_MESSAGE} attemptCount={1} />
          )}
          {digits === null && !isMisread && (
            <Text align="center" maxScale={1.5}>
              Hold the barcode inside the frame
            </Text>
          )}
        </Card>
      </View>
    </View>
  );
}

function BarcodeLookup({ digits, destination }: { digits: string; destination: Destination }) {
  const { data: result, errorCount } = useBarcodeResult(digits);
  const openResult = useEffectEvent(() => {
    if (result && result.status !== 'misread') router.replace(getBarcodeHref(result, destination));
  });
  const hasResult = result !== undefined;
  useEffect(() => {
    if (hasResult) openResult();
  }, [hasResult]);
  return errorCount > 0 ? (
    <InlineReadError errorCount={errorCount} message={PRODUCT_ERROR_MESSAGE} />
  ) : (
    <Spinner />
  );
}

const useStyles = createStylesHook((colors) => ({
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: colors.toast },
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    padding: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
  frame: {
    alignSelf: 'center',
    width: '80%',
    aspectRatio: 2,
    marginTop: '15%',
    borderWidth: 3,
    borderColor: colors.onToast,
    borderRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
}));
