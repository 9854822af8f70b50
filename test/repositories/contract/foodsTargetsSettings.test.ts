import { DEFAULT_SETTINGS } from '@/domain/settings';

import {
  addEntryWithUserFood,
  addUserFood,
  deleteUserFood,
  updateUserFood,
} from '../../support/diaryWrites';
import { buildEntry, buildTarget, buildUserFood } from '../../support/factories';
import { REPOSITORY_FACTORIES } from '../repositoryFactories';

describe.each(REPOSITORY_FACTORIES)('the %s repository', (_, createRepository) => {
  let repository;
  beforeEach(() => {
    repository = createRepository();
  });

  describe('user foods', () => {
    test('replaces the food that has the same id', async () => {
      const food = buildUserFood();
      const editedFood = { ...food, category: null, sodiumMgPerServing: 900 };
      await addUserFood(repository, food);
      await updateUserFood(repository, editedFood);
      expect(await repository.listUserFoods()).toEqual([editedFood]);
    });

    test('keeps the saved food if its replacement is rejected', async () => {
      const food = buildUserFood();
      await addUserFood(repository, food);
      await expect(updateUserFood(repository, { ...food, name: '' })).rejects.toThrow();
      expect(await repository.getUserFood(food.id)).toEqual(food);
    });

    test('orders foods by name, ignoring case', async () => {
      const foods = ['Crackers', 'apple pie', 'Bagel'].map((name) => buildUserFood({ name }));
      for (const food of foods) await addUserFood(repository, food);
      expect(await repository.listUserFoods()).toEqual([foods[1], foods[2], foods[0]]);
    });

    test('keeps the entries of a deleted food', async () => {
      const food = buildUserFood();
      const entry = buildEntry({ source: 'user', foodRef: food.id });
      await addEntryWithUserFood(repository, entry, food);
      await deleteUserFood(repository, food.id);
      expect(await repository.getUserFood(food.id)).toBeNull();
      expect(await repository.listEntries()).toEqual([entry]);
    });
  });

  describe('targets', () => {
    const earlierTarget = buildTarget({ effectiveFrom: '2026-05-01' });

    test.each([
      ['the same day', '2026-05-06'],
      ['two days later', '2026-05-08'],
    ])('replaces a record dated %s and keeps earlier ones', async (_, effectiveFrom) => {
      const target = buildTarget({ effectiveFrom: '2026-05-06', mode: 'none' });
      await repository.setTarget(earlierTarget);
      await repository.setTarget(buildTarget({ effectiveFrom, mode: 'atLeast' }));
      await repository.setTarget(target);
      expect(await repository.listTargets()).toEqual([earlierTarget, target]);
    });

    test.each(['1970-01-01', '2026-04-28'])(
      'keeps later records when the clock is set back to %s',
      async (effectiveFrom) => {
        const target = buildTarget({ effectiveFrom });
        await repository.setTarget(earlierTarget);
        await repository.setTarget(target);
        expect(await repository.listTargets()).toEqual([target, earlierTarget]);
      },
    );

    test('leaves no record when a first target is cleared on its own day', async () => {
      await repository.setTarget(earlierTarget);
      await repository.setTarget({ ...earlierTarget, mode: 'none', valueMg: null });
      expect(await repository.listTargets()).toEqual([]);
    });

    test('keeps the current record if its replacement is rejected', async () => {
      await repository.setTarget(earlierTarget);
      await expect(repository.setTarget({ ...earlierTarget, valueMg: 99 })).rejects.toThrow();
      expect(await repository.listTargets()).toEqual([earlierTarget]);
    });
  });

  describe('settings', () => {
    test('starts with the defaults', async () => {
      expect(await repository.getSettings()).toEqual(DEFAULT_SETTINGS);
    });

    test('changes only the given settings', async () => {
      await repository.updateSettings({ weekStart: 'sun', lastBackupDate: '2026-05-01' });
      await repository.updateSettings({ isTargetBannerDismissed: true, weekStart: undefined });
      expect(await repository.getSettings()).toEqual({
        ...DEFAULT_SETTINGS,
        weekStart: 'sun',
        isTargetBannerDismissed: true,
        lastBackupDate: '2026-05-01',
      });
    });

    test('includes only written settings in a snapshot', async () => {
      await repository.updateSettings({ weekStart: DEFAULT_SETTINGS.weekStart });
      expect((await repository.readSnapshot()).settings).toEqual({ weekStart: 'mon' });
    });
  });
});
