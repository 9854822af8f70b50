import type { EntryTime } from './entryTime';

/**
 * Where an add flow puts its food: a day of the diary, or the recipe that is being edited. Without
 * `date`, an entry gets the date on which it is saved. The fields are also the flow's route parameters.
 */
export type Destination = Partial<EntryTime> & { into?: 'recipe' };
