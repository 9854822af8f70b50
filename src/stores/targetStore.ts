import { create } from 'zustand';

import type { ActiveTarget } from '@/domain/target';

/** The target in force today. The database is the source of truth, and no query reads this store. */
export const useTargetStore = create<{ currentTarget: ActiveTarget | null }>(() => ({
  currentTarget: null,
}));
