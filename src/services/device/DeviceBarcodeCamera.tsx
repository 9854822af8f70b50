import type { BarcodeSettings } from 'expo-camera';
import { useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';

import type { BarcodeCameraProps } from '@/services/appServices';

import { loadExpoCamera } from './loadExpoCamera';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['upc_a', 'upc_e', 'ean8', 'ean13'] };

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function DeviceBarcodeCamera({ isTorchOn, onScan, onError }: BarcodeCameraProps) {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  // Unmounting releases the camera on both platforms. The `active` prop does so only on iOS.
  if (appState === 'background') return null;

  const expoCamera = loadExpoCamera();
  return (
    <expoCamera.CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => {
        // Despite its type, `data` is null if the decoder has no text for a barcode.
        if (data) onScan(data);
      }}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
