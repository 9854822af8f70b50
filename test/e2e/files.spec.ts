import { chooseBackupFile, pressButton } from '../../scripts/screenshots/steps';
import { addQuickEntry, openWhiteBread, waitForSheetToClose } from './support/diary';
import { downloadFile } from './support/downloads';
import { expect, test } from './support/fixtures';
import { waitForDoubleTapWindow } from './support/gestures';
import { getButton, getHeading } from './support/locators';
import { openPreview } from './support/preview';

async function downloadBackup(page, url) {
  await openPreview(page, url);
  const { filePath, text } = await downloadFile(getButton(page, 'Save to a folder'));
  const { createdAt, ...diary } = JSON.parse(text);
  return { filePath, diary };
}

async function restoreBackup(page, { filePath, diary }) {
  await openPreview(page, '/backup');
  await chooseBackupFile(filePath)(page);
  await waitForDoubleTapWindow(page);
  await pressButton('Add to my diary')(page);
  const entryCountText = diary.entries.length.toLocaleString('en-US');
  await expect(page.getByText(`Backup restored: ${entryCountText} entries added`)).toBeVisible();
}

test('Export CSV shares a file with one row for each entry', async ({ page }) => {
  await openPreview(page, '/search', { now: '2027-01-06T08:30:00-05:00' });
  await openWhiteBread(page);
  await pressButton(/^Half a serving/)(page);
  await waitForSheetToClose(page);
  await openPreview(page);
  await addQuickEntry(page, 'Crème, "light"', 480);
  await page.getByRole('tab', { name: 'Settings' }).tap();

  const { fileName, text } = await downloadFile(getButton(page, /^Export CSV/));

  expect(fileName).toBe('sodium-diary-2027-01-07.csv');
  expect(text.trimEnd().split('\r\n')).toEqual([
    '\uFEFFdate,time,name,serving,multiplier,sodium_mg,source,fdc_id',
    expect.stringMatching(
      /^2027-01-06,08:3\d,"Bread, white",1 .* \(28 g\),0.5,63,bundled,2707598$/,
    ),
    expect.stringMatching(/^2027-01-07,13:0\d,"Crème, ""light""",,1,480,quick,$/),
  ]);
});

test('a backup restores the same diary on a new phone', async ({ page, newPhonePage }) => {
  const backup = await downloadBackup(page, '/backup?demo=at-least');

  await restoreBackup(newPhonePage, backup);

  const { diary } = await downloadBackup(newPhonePage, '/backup');
  expect(diary).toEqual(backup.diary);
});

test('a second restore of a backup adds nothing', async ({ page, newPhonePage }) => {
  const backup = await downloadBackup(page, '/backup?demo=at-least');
  await restoreBackup(newPhonePage, backup);

  await waitForDoubleTapWindow(newPhonePage);
  await chooseBackupFile(backup.filePath)(newPhonePage);

  await expect(getHeading(newPhonePage, 'Nothing to add')).toBeVisible();
  const { diary } = await downloadBackup(newPhonePage, '/backup');
  expect(diary).toEqual(backup.diary);
});
