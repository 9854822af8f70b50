import { cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { AppProviders } from '@/components/app/AppProviders';
import { useBackfillStore } from '@/stores/backfillStore';
import { useFailedWriteStore } from '@/stores/failedWriteStore';
import { useRecipeDraftStore } from '@/stores/recipeDraftStore';
import { useTargetStore } from '@/stores/targetStore';
import { useToastStore } from '@/stores/toastStore';
import { useUndoStore } from '@/stores/undoStore';

import { createFakeServices, createStorageFaults, NO_PRODUCTS } from '../fakes/fakeServices';
import { createInMemoryDiaryRepository } from '../fakes/inMemoryDiaryRepository';
import { addEntries } from './diaryWrites';
import { buildSnapshot } from './factories';

/** A Wednesday, and the default date of `buildEntry`. */
export const TODAY = '2026-05-06';
export const YESTERDAY = '2026-05-05';

/**
 * Starts the app on its real routes, at the local time `now`. `diary` holds the records to store
 * first. Passing the `repository` of an earlier call restarts the app on the same diary.
 */
export async function renderApp({
  url = '/',
  now = `${TODAY}T14:30`,
  fontScale = 1,
  uses24HourClock = false,
  faults = createStorageFaults(),
  products = NO_PRODUCTS,
  cameraAccess = 'granted',
  repository = createInMemoryDiaryRepository(),
  ...diary
} = {}) {
  await cleanup();
  jest.useFakeTimers({ now: new Date(now) });
  for (const store of [
    useBackfillStore,
    useRecipeDraftStore,
    useFailedWriteStore,
    useTargetStore,
    useToastStore,
    useUndoStore,
  ])
    store.setState(store.getInitialState(), true);
  // Entries that are added as a change count as not yet backed up.
  await addEntries(repository, diary.entries ?? []);
  await repository.mergeSnapshot(buildSnapshot(diary));
  const services = createFakeServices({
    repository,
    products,
    cameraAccess,
    faults,
    uses24HourClock,
  });
  const dimensions = { ...Dimensions.get('window'), fontScale };
  Dimensions.set({ window: dimensions, screen: dimensions });
  const { getPathname } = await renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  return { ...services, repository, faults, getPathname };
}
