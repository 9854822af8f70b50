import { buildConsecutiveDays } from '../support/diaryFixtures';
import { buildEntry } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { getButton, getHeading, queryButton } from '../support/screenQueries';
import { addQuickEntry, pressButton, previewBackup } from '../support/userActions';

const BACKUP_BANNER = 'Back up your diary to a file';

describe('the backup reminder', () => {
  test('appears with the thirtieth logged day', async () => {
    await renderApp({ entries: buildConsecutiveDays(YESTERDAY, 29) });
    expect(queryButton(BACKUP_BANNER)).toBeNull();

    await addQuickEntry('100');

    expect(getButton(BACKUP_BANNER)).toBeOnTheScreen();
  });

  test('leads to a backup, which removes it', async () => {
    await renderApp({ entries: buildConsecutiveDays(TODAY, 30) });

    await pressButton(BACKUP_BANNER);
    await pressButton('Save to a folder');
    await pressButton('Back');

    expect(getHeading('Today')).toBeOnTheScreen();
    expect(queryButton(BACKUP_BANNER)).toBeNull();
  });

  test('returns 30 logged days after it was dismissed', async () => {
    const { repository } = await renderApp({ entries: buildConsecutiveDays(TODAY, 30) });
    await pressButton('Dismiss backup reminder');
    expect(queryButton(BACKUP_BANNER)).toBeNull();

    const entries = buildConsecutiveDays('2026-06-05', 30);
    await renderApp({ repository, entries, now: '2026-06-05T20:00' });

    expect(getButton(BACKUP_BANNER)).toBeOnTheScreen();
  });
});

describe('with 30 days that are not backed up', () => {
  async function isRemindedAfter(performAction, options) {
    const app = await renderApp({
      url: '/backup',
      entries: buildConsecutiveDays(YESTERDAY, 30),
      ...options,
    });
    await performAction(app);
    await pressButton('Back');
    return queryButton(BACKUP_BANNER) !== null;
  }
  const shareAndAnswer = (answer) => () =>
    pressButton('Share the file').then(() => pressButton(answer));

  test.each([
    ['a confirmed share', 'hidden', shareAndAnswer('Yes, I kept it')],
    ['an unconfirmed share', 'shown', shareAndAnswer('No')],
    [
      'a cancelled directory picker',
      'shown',
      (app) => {
        app.files.saveTextFile.mockResolvedValue(false);
        return pressButton('Save to a folder');
      },
    ],
    [
      'a restore of other entries',
      'shown',
      (app) =>
        previewBackup(app, { entries: [buildEntry()] }).then(() => pressButton('Add to my diary')),
    ],
  ])('after %s, the reminder is %s', async (_event, visibility, performAction) => {
    expect(await isRemindedAfter(performAction)).toBe(visibility === 'shown');
  });

  test.each(['2026-05-06', '2099-01-01'])(
    'the reminder is shown although the last backup is dated %s',
    async (lastBackupDate) => {
      expect(await isRemindedAfter(() => {}, { settings: { lastBackupDate } })).toBe(true);
    },
  );
});
