import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useServices } from '@/contexts/services';
import type { Destination } from '@/domain/destination';
import { useCameraAccess } from '@/hooks/queries/cameraAccess';
import { getSearchHref } from '@/hooks/ui/navigation';

import { Viewfinder } from './Viewfinder';

export function ScanScreen({ destination }: { destination: Destination }) {
  const { scanner, logError } = useServices();
  const { access, request } = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const state = hasCameraFailed ? 'unavailable' : access;

  function handleCameraError(error: unknown) {
    logError('camera', error);
    setHasCameraFailed(true);
  }

  const blockedStates = {
    undetermined: {
      title: 'Scan with your camera',
      message:
        'Sodiary uses the camera only to read barcodes. No picture is stored, and nothing leaves your phone.',
      action: { label: 'Continue', onPress: request.submit },
    },
    denied: {
      title: 'Camera access is off',
      message: 'Turn it on in your phone’s settings, or type the digits under the barcode.',
      action: {
        label: 'Open Settings',
        onPress: () =>
          void scanner.openSettings().catch((error) => logError('openSettings', error)),
      },
    },
    unavailable: {
      title: 'No camera to use',
      message: 'Type the digits under the barcode instead.',
    },
  };
  const torchButton = state === 'granted' && (
    <IconButton
      label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      color={isTorchOn ? 'accent' : 'text'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const typeButton = (
    <Button
      label="Type the digits"
      icon="keypad-outline"
      variant="secondary"
      onPress={() => router.dismissTo(getSearchHref(destination))}
    />
  );

  return (
    <Screen
      header={<StackHeader title="Scan a barcode" trailing={torchButton} />}
      footer={typeButton}
    >
      {state === 'granted' && (
        <Viewfinder destination={destination} isTorchOn={isTorchOn} onError={handleCameraError} />
      )}
      {state !== undefined && state !== 'granted' && (
        <ScreenScrollView>
          <EmptyState icon="barcode-outline" {...blockedStates[state]} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
