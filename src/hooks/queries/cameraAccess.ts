import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/services';
import type { CameraAccess } from '@/services/appServices';

import { useSubmission } from './submission';

/** Checks again on resume, because access can be granted in the system's settings. */
export function useCameraAccess() {
  const { scanner } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['cameraAccess'],
    queryFn: () => scanner.getAccess(),
    gcTime: 0,
  });
  const request = useSubmission({
    mutationKey: ['requestCameraAccess'],
    mutationFn: () => scanner.requestAccess().finally(refetch),
  });
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void refetch(),
    );
    return () => subscription.remove();
  }, [refetch]);
  const access: CameraAccess | undefined = isError ? 'unavailable' : data;
  return { access, request };
}
