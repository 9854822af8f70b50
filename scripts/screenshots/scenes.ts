import path from 'node:path';

import {
  chooseBackupFile,
  ENTRY_ROW_NAME,
  fillField,
  pressButton,
  pressRadio,
  pressSwitch,
  runSteps,
  scrollBy,
  searchFoods,
  swipeFirstEntry,
  waitForText,
  type Step,
} from './steps';

export interface Scene {
  url: string;
  prepare?: Step;
  /** The picture is of the loading state, so the capture does not wait for data. */
  isLoading?: boolean;
}

const BACKUP_FIXTURE_PATH = path.join(__dirname, '../../test/fixtures/version1/backup.json');
const FOREIGN_FILE_PATH = path.join(__dirname, '../../package.json');

const openFirstEntry = pressButton(ENTRY_ROW_NAME);
const openWhiteBread = runSteps(searchFoods('bread'), pressButton(/^Bread, white, 1/));
const openQuickAdd = pressButton('Quick add');
const saveForm = pressButton('Save');

export const SCENES: Record<string, Scene> = {
  'today-first-launch': { url: '/' },
  'today-under-met': { url: '/?demo=under' },
  'today-under-exceeded': { url: '/?demo=under-exceeded' },
  'today-at-least-not-met': { url: '/?demo=at-least' },
  'today-at-least-reached': { url: '/?demo=at-least-reached' },
  'today-salt': {
    url: '/?demo=under',
    prepare: runSteps(openQuickAdd, pressRadio('g salt'), pressButton('Close')),
  },
  'today-no-target': { url: '/?demo=no-target' },
  'today-extremes': { url: '/?demo=extremes' },
  'today-extremes-entries': { url: '/?demo=extremes', prepare: scrollBy(520) },
  'today-undo': { url: '/?demo=under', prepare: swipeFirstEntry },
  'today-backup-prompt': { url: '/?demo=ten-years' },
  'today-save-error': { url: '/?demo=under&storage=failing', prepare: pressButton(/^Log again/) },
  'today-loading': { url: '/?storage=slow', isLoading: true },
  'today-read-error': { url: '/?storage=failing-reads' },
  'database-unopenable': { url: '/?storage=unopenable' },
  'database-newer': { url: '/?storage=newer' },
  'day-detail': { url: '/day/2027-01-05?demo=under' },
  'today-empty-yesterday': { url: '/?demo=empty-yesterday' },
  'day-partial': { url: '/day/2027-01-02?demo=under', prepare: scrollBy(600) },
  'day-note': { url: '/day-note?date=2027-01-02&demo=under' },
  'meal-menu': { url: '/?demo=under', prepare: pressButton('Afternoon options') },
  'picker-past-day': { url: '/serving-picker?foodId=b-2707598&date=2027-01-05&demo=under' },
  'recipe-new': {
    url: '/recipe/new',
    prepare: runSteps(fillField('Name', 'Chili'), pressButton('Save recipe')),
  },
  'recipe-editor': { url: '/food/demo-home-soup?demo=under' },
  'recipe-ingredient': {
    url: '/food/demo-home-soup?demo=under',
    prepare: runSteps(pressButton(/^Salt, table/), scrollBy(240)),
  },
  'recipe-search': {
    url: '/food/demo-home-soup?demo=under',
    prepare: runSteps(pressButton('Add ingredient'), searchFoods('2 cups rice')),
  },
  'food-editor-new': { url: '/food/new' },
  'day-detail-empty': { url: '/day/2025-03-14?demo=under' },
  'not-found': { url: '/unknown' },
  'search-recent': { url: '/search?demo=under' },
  'search-results': { url: '/search?demo=under', prepare: searchFoods('bread') },
  'search-synonym': { url: '/search?demo=under', prepare: searchFoods('oreo') },
  'search-category': { url: '/search?date=2027-01-05', prepare: pressRadio('Bakery') },
  'search-spelling': { url: '/search?demo=under', prepare: searchFoods('brocoli') },
  'search-no-match': { url: '/search?demo=under', prepare: searchFoods('zzqx') },
  'search-long-names': { url: '/search?demo=extremes' },
  'search-after-save': {
    url: '/search?demo=under',
    prepare: runSteps(openWhiteBread, pressButton(/^2 servings/)),
  },
  'search-amount': { url: '/search?demo=under', prepare: searchFoods('3 slices white bread') },
  'search-closest': { url: '/search?demo=under', prepare: searchFoods('turkey sandwich on rye') },
  'search-packaged': {
    url: '/search?demo=under',
    prepare: searchFoods('campbells chicken noodle'),
  },
  'search-packaged-error': { url: '/search?products=failing', prepare: searchFoods('bread') },
  'search-barcode': { url: '/search', prepare: searchFoods('051000012517') },
  'scan-asking': { url: '/scan' },
  'scan-denied': { url: '/scan?camera=denied' },
  'scan-no-camera': { url: '/scan?camera=unavailable' },
  scan: { url: '/scan?camera=granted' },
  'scan-misread': {
    url: '/scan?camera=granted',
    prepare: fillField('Barcode in view', '051000012518'),
  },
  'scan-not-found': {
    url: '/scan?camera=granted',
    prepare: fillField('Barcode in view', '4006381333931'),
  },
  'picker-product': {
    url: '/scan?camera=granted&demo=under',
    prepare: runSteps(
      fillField('Barcode in view', '051000012517'),
      waitForText('My label differs'),
    ),
  },
  picker: { url: '/search?demo=under', prepare: openWhiteBread },
  'picker-salt-choice': { url: '/serving-picker?foodId=b-2708408&demo=under' },
  'picker-other-amount': {
    url: '/serving-picker?foodId=b-173468&demo=under',
    prepare: runSteps(pressButton('Other amount'), pressRadio('¼'), pressRadio('tsp (6 g)')),
  },
  'picker-other-amount-invalid': {
    url: '/serving-picker?foodId=b-2707598',
    prepare: runSteps(
      pressButton('Other amount'),
      fillField('Amount', '1,500'),
      pressButton('More units'),
      pressButton('Add'),
    ),
  },
  'picker-long-name': { url: '/search?demo=extremes', prepare: pressButton(/^.{150,} mg$/) },
  'picker-user-food': { url: '/search?demo=at-least', prepare: pressButton(/^Salt tablet/) },
  'picker-date-dialog': { url: '/serving-picker?foodId=b-2707598', prepare: pressButton(/^Date:/) },
  'picker-save-error': {
    url: '/serving-picker?foodId=b-2707598&storage=failing',
    prepare: pressButton(/^1 serving/),
  },
  'quick-add': { url: '/?demo=under', prepare: openQuickAdd },
  'quick-add-invalid': {
    url: '/?demo=under',
    prepare: runSteps(openQuickAdd, fillField('Sodium in mg', '25000'), saveForm),
  },
  'quick-add-salt-and-food': {
    url: '/?demo=under',
    prepare: runSteps(
      openQuickAdd,
      pressRadio('g salt'),
      fillField('Salt in grams', '1.2'),
      pressSwitch('Also save as my food'),
    ),
  },
  'quick-add-label': {
    url: '/?demo=under',
    prepare: runSteps(
      openQuickAdd,
      pressRadio('g salt'),
      fillField('Salt in grams', '0.6'),
      pressRadio('100 g or ml'),
      fillField('I had', '205'),
    ),
  },
  'quick-add-save-error': {
    url: '/?storage=failing',
    prepare: runSteps(openQuickAdd, fillField('Sodium in mg', '480'), saveForm),
  },
  'entry-edit': { url: '/?demo=under', prepare: openFirstEntry },
  'entry-edit-other-amount': {
    url: '/?demo=under',
    prepare: runSteps(
      openFirstEntry,
      pressButton('Other amount'),
      fillField('Amount', '150'),
      pressRadio('g'),
    ),
  },
  'entry-edit-quick-add': {
    url: '/',
    prepare: runSteps(openQuickAdd, fillField('Sodium in mg', '480'), saveForm, openFirstEntry),
  },
  history: { url: '/history?demo=under' },
  'history-at-least': { url: '/history?demo=at-least' },
  'history-extremes': { url: '/history?demo=extremes' },
  'history-no-target': { url: '/history?demo=no-target' },
  'history-empty': { url: '/history' },
  trends: { url: '/trends?demo=under' },
  'trends-weeks': { url: '/trends?demo=under', prepare: scrollBy(640) },
  'trends-one-week': { url: '/trends?demo=first-week' },
  'trends-extremes': { url: '/trends?demo=extremes' },
  'trends-empty': { url: '/trends' },
  'my-foods': { url: '/my-foods?demo=at-least' },
  'my-foods-extremes': { url: '/my-foods?demo=extremes' },
  'my-foods-empty': { url: '/my-foods' },
  'food-editor': { url: '/my-foods?demo=at-least', prepare: pressButton(/^Salt tablet/) },
  'food-editor-invalid': { url: '/food/new', prepare: saveForm },
  'food-editor-discard': {
    url: '/food/new',
    prepare: runSteps(fillField('Name', 'Soup'), pressButton('Back')),
  },
  'food-editor-delete': {
    url: '/my-foods?demo=at-least',
    prepare: runSteps(pressButton(/^Salt tablet/), pressButton('Delete food')),
  },
  settings: { url: '/settings?demo=under' },
  'settings-first-launch': { url: '/settings' },
  'settings-invalid': {
    url: '/settings',
    prepare: runSteps(
      pressRadio('Stay under'),
      fillField('Daily target in mg', '50'),
      pressButton('Save target'),
    ),
  },
  'settings-end': { url: '/settings?demo=under', prepare: scrollBy(2000) },
  'target-history-removal': {
    url: '/target-history?demo=under',
    prepare: pressButton(/^Remove: /),
  },
  'backup-confirmation': { url: '/backup?demo=under', prepare: pressButton('Share the file') },
  'restore-differences': {
    url: '/backup?demo=ten-years',
    prepare: chooseBackupFile(BACKUP_FIXTURE_PATH),
  },
  'target-history': { url: '/target-history?demo=under' },
  report: { url: '/report?demo=under' },
  'report-empty': { url: '/report' },
  'report-marked-day': {
    url: '/report?demo=under',
    prepare: pressSwitch('Dec 29, 2026 2 entries, 259 mg'),
  },
  'report-options': {
    url: '/report?demo=under',
    prepare: runSteps(
      fillField('Name (optional)', 'Sample name'),
      pressSwitch('Include day notes'),
    ),
  },
  'report-custom-range': { url: '/report?demo=at-least', prepare: pressRadio('Other') },
  'report-range-error': {
    url: '/report?demo=under',
    prepare: runSteps(
      pressRadio('Other'),
      pressButton(/^Start: /),
      fillField('Date', '2025-01-01'),
      pressButton('Set'),
    ),
  },
  backup: { url: '/backup?demo=under' },
  'restore-preview': { url: '/backup', prepare: chooseBackupFile(BACKUP_FIXTURE_PATH) },
  'restore-refused': { url: '/backup', prepare: chooseBackupFile(FOREIGN_FILE_PATH) },
  privacy: { url: '/privacy' },
  'later-entries': { url: '/later-entries' },
  about: { url: '/about' },
  'about-sources': { url: '/about', prepare: scrollBy(700) },
};
