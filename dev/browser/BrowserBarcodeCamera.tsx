import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { findBarcodeDigits } from '@/domain/barcode';
import type { BarcodeCameraProps } from '@/services/appServices';

/** Each keystroke restarts the interval, so steady typing reports no partial number. */
const FRAME_INTERVAL_MS = 400;
const LABEL = 'Barcode in view';

/** Reports the typed digits repeatedly, as a camera does while a barcode is in view. */
export function BrowserBarcodeCamera({ isTorchOn, onScan }: BarcodeCameraProps) {
  const [text, setText] = useState('');
  const reportFrame = useEffectEvent(onScan);

  useEffect(() => {
    const digits = findBarcodeDigits(text);
    if (digits === null) return;
    const intervalId = setInterval(() => reportFrame(digits), FRAME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [text]);

  return (
    <View style={[StyleSheet.absoluteFill, isTorchOn ? styles.litBackdrop : styles.backdrop]}>
      <TextInput
        aria-label={LABEL}
        placeholder={LABEL}
        placeholderTextColor="#595959"
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: '#14181D' },
  litBackdrop: { backgroundColor: '#3A4048' },
  input: {
    position: 'absolute',
    top: '30%',
    alignSelf: 'center',
    width: 200,
    height: 48,
    marginTop: -24,
    borderRadius: 4,
    backgroundColor: '#FFFFFF',
    color: '#000000',
    fontSize: 18,
    textAlign: 'center',
  },
});
