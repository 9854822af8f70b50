import { createChange } from '@/domain/diaryChange';

import { buildEntry } from './factories';

export const addEntries = (repository, entries) =>
  repository.applyChange(createChange({}, { entries }));

export const addUserFood = (repository, food) =>
  repository.applyChange(createChange({}, { userFoods: [food] }));

export const addEntryWithUserFood = (repository, entry, food) =>
  repository.applyChange(createChange({}, { entries: [entry], userFoods: [food] }));

export const updateEntry = (repository, entry) =>
  repository.applyChange(createChange({ entries: [entry] }, { entries: [entry] }));

export const updateUserFood = (repository, food) =>
  repository.applyChange(createChange({ userFoods: [food] }, { userFoods: [food] }));

export const deleteEntry = (repository, id) =>
  repository.applyChange(createChange({ entries: [buildEntry({ id })] }, {}));

export const deleteUserFood = (repository, id) =>
  repository.applyChange(createChange({ userFoods: [{ id }] }, {}));
