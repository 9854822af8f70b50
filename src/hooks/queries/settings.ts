import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/contexts/services';
import type { Settings } from '@/domain/settings';
import type { SodiumUnit } from '@/domain/sodiumInput';

import { useControlWrite, useIsWritePending } from './controlWrite';

export function useSettingsQuery() {
  const { repository } = useServices();
  return useQuery({
    queryKey: ['settings'],
    queryFn: () => repository.getSettings(),
    meta: { resources: ['settings'] },
  });
}

/** `StartupGate` loads the settings before any screen mounts. */
export function useSettings(): Settings {
  return useSettingsQuery().data!;
}

/** `subject` names the setting for the user, if its write fails. */
export function useSetting<Name extends keyof Settings>(name: Name, subject: string) {
  const submitWrite = useControlWrite();
  return {
    value: useSettings()[name],
    isPending: useIsWritePending([name]),
    setValue: (value: Settings[Name]) =>
      submitWrite({
        action: 'save',
        subject,
        execute: (repository) => repository.updateSettings({ [name]: value }),
        resources: ['settings'],
        recordKeys: [name],
      }),
  };
}

/** Returns the unit last used. It stays fixed, because a change of initial values resets a form. */
export function useInitialSodiumUnit(): SodiumUnit {
  return useState(useSettings().sodiumUnit)[0];
}
