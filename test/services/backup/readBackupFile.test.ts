import { createBackupFile, readBackupFile } from '@/services/backup';
import { CSV_COLUMNS } from '@/services/csvExport';

import { VERSION_1_DIARY } from '../../fixtures/version1/diary';
import { buildRecipeFood, buildSnapshot } from '../../support/factories';
import { createPickedFile } from '../../support/pickedFile';

const BACKUP_TEXT = createBackupFile(
  buildSnapshot(VERSION_1_DIARY),
  new Date('2026-05-06T12:00:00Z'),
).text;
const INDENTED_TEXT = JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t');
const CSV_TEXT = `\uFEFF${CSV_COLUMNS.join(',')}\r\n2026-05-06,12:00,Quick add,,1,100,quick,`;
const MAX_BYTES = 128 * 1024 * 1024;

function editBackup(edit) {
  const backup = JSON.parse(BACKUP_TEXT);
  edit(backup);
  return JSON.stringify(backup);
}

async function expectRejection(file, expectedText) {
  const result = await readBackupFile(typeof file === 'string' ? createPickedFile(file) : file);
  expect(result).toMatchObject({ isValid: false, message: expect.stringContaining(expectedText) });
}

test.each([
  ['a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
  ['indentation', `${INDENTED_TEXT}\n`],
  ['CRLF line ends', INDENTED_TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', INDENTED_TEXT.replaceAll('\n', '\r')],
  ['unknown fields', editBackup((backup) => (backup.entries[0].note = backup.settings.theme = 1))],
])('reads the same diary from a file with %s', async (_, text) => {
  expect((await readBackupFile(createPickedFile(text))).snapshot).toEqual(
    buildSnapshot(VERSION_1_DIARY),
  );
});

describe('rejects', () => {
  test.each([
    ['an empty file', '', 'is empty'],
    ['a truncated file', BACKUP_TEXT.slice(0, -1), 'incomplete'],
    ['a file truncated after its first field', BACKUP_TEXT.slice(0, 30), 'incomplete'],
    ["another app's JSON", '{"version":1,"entries":[]}', "isn't a Sodiary backup"],
    ['JSON that is not an object', 'null', "isn't a Sodiary backup"],
    ['a PDF', '%PDF-1.7\n\u0000', "isn't a Sodiary backup"],
    ['the CSV export', CSV_TEXT, 'CSV export'],
    ['the CSV export saved with semicolons', CSV_TEXT.replaceAll(',', ';'), 'CSV export'],
    ['a newer format version', '{"format":"sodiary-backup","version":3}', 'newer version'],
  ])('%s', (_, text, expectedText) => expectRejection(text, expectedText));

  test.each([
    ['entries', 1, { baseMg: 20_001 }, 'entry 2 has a sodium amount that is not a whole number'],
    ['entries', 0, { baseMg: '126' }, 'entry 1 has a sodium amount that is not a whole number'],
    ['entries', 0, { sodiumMg: 1 }, 'entry 1 has a sodium amount that does not match'],
    ['entries', 0, { multiplier: 3 }, 'entry 1 has a number of servings'],
    ['entries', 2, { multiplier: 2, sodiumMg: 3000 }, 'entry 3 has a number of servings'],
    ['entries', 0, { date: '2026-05-03' }, 'entry 1 has a date that does not match'],
    ['entries', 0, { loggedAt: '02/05/2026' }, 'entry 1 has a date or time'],
    ['entries', 0, { nameSnapshot: undefined }, 'entry 1 has a name'],
    ['entries', 0, { nameSnapshot: 'Bread\u0000' }, 'entry 1 has a name'],
    ['entries', 0, { categorySnapshot: 'Toys' }, 'entry 1 has an unknown category'],
    ['userFoods', 0, { name: 'x'.repeat(81) }, 'food 1 has a name that is missing, too long'],
    ['userFoods', 0, { sodiumMgPerServing: -5 }, 'food 1 has a sodium amount'],
    ['targets', 0, { valueMg: 99 }, 'target 1 has an amount'],
    ['targets', 0, { mode: 'exactly' }, 'target 1 has an unknown kind'],
    ['targets', 2, { effectiveFrom: '2026-02-30' }, 'target 3 has a date'],
  ])('%s[%i] with %j', (listName, index, fields, expectedText) => {
    const text = editBackup((backup) => Object.assign(backup[listName][index], fields));
    return expectRejection(text, expectedText);
  });

  test.each([
    [{ version: '1' }, 'no valid version number'],
    [{ createdAt: 'today' }, 'a date or time'],
    [{ entries: undefined }, 'no list of entries'],
    [{ entries: [null] }, 'entry 1 has no details'],
    [{ settings: { weekStart: 'sat' } }, 'settings'],
  ])('a backup with %j', (fields, expectedText) => {
    return expectRejection(
      editBackup((backup) => Object.assign(backup, fields)),
      expectedText,
    );
  });

  test.each([
    ['entries', 'entry 4 repeats'],
    ['userFoods', 'food 2 repeats'],
    ['targets', 'target 4 repeats'],
  ])('a duplicate in %s', (listName, expectedText) => {
    const text = editBackup((backup) => backup[listName].push(backup[listName][0]));
    return expectRejection(text, expectedText);
  });

  test('a recipe whose sodiumMgPerServing does not follow from its ingredients', () => {
    const food = buildRecipeFood({ sodiumMgPerServing: 1 });
    const text = editBackup((backup) => (backup.userFoods = [food]));
    return expectRejection(text, 'food 1 has a recipe that is not valid');
  });

  test('a file above 128 MB without reading it', async () => {
    const readText = jest.fn();
    await expectRejection({ sizeBytes: MAX_BYTES + 1, readText }, 'larger than 128 MB');
    expect(readText).not.toHaveBeenCalled();
  });

  test('a file above 128 MB whose size is not reported', () => {
    const readText = async () => BACKUP_TEXT.padEnd(MAX_BYTES + 1);
    return expectRejection({ sizeBytes: 0, readText }, 'larger than 128 MB');
  });

  test('a file that cannot be read', () => {
    const readText = () => Promise.reject(new Error('Not UTF-8'));
    return expectRejection({ sizeBytes: 10, readText }, "couldn't be read");
  });
});
