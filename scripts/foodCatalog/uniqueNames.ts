import { groupBy } from '../support/groupBy';
import { rewordName, rewordNameInFull } from './rewording';
import type { UsdaRecordWithSodium } from './usdaRecord';

const MATERIAL_DIFFERENCE_MG = 40;
const MATERIAL_DIFFERENCE_RATIO = 1.25;
const SR_LEGACY_SUFFIX = ' (2018 data)';
/** An entry keeps only the name of its food, so the name must record the user's choice. */
const UNSALTED_SUFFIX = ', no salt added';
const SALT_MENTION = /salt/i;

function differsMaterially(first: UsdaRecordWithSodium, second: UsdaRecordWithSodium): boolean {
  const amounts = [first.sodiumMgPer100g, second.sodiumMgPer100g];
  const [lowerMg, higherMg] = [Math.min(...amounts), Math.max(...amounts)];
  return (
    higherMg - lowerMg >= MATERIAL_DIFFERENCE_MG && higherMg >= lowerMg * MATERIAL_DIFFERENCE_RATIO
  );
}

/**
 * Returns a distinct name for each record to keep. An SR Legacy record that repeats the name of an
 * earlier record, with much the same sodium, gets none. `records` must list Survey first.
 */
export function assignUniqueNames(
  records: UsdaRecordWithSodium[],
  unsaltedFdcIds: ReadonlySet<number>,
): Map<UsdaRecordWithSodium, string> {
  const surveyRecordsByShortName = groupBy(
    records.filter((record) => record.dataset === 'survey'),
    (record) => rewordName(record.description),
  );
  const recordByLowerCaseName = new Map<string, UsdaRecordWithSodium>();
  const names = new Map<UsdaRecordWithSodium, string>();

  for (const record of records) {
    let name = rewordName(record.description);
    if ((surveyRecordsByShortName.get(name)?.length ?? 0) > 1) {
      name = rewordNameInFull(record.description);
    }
    if (unsaltedFdcIds.has(record.fdcId) && !SALT_MENTION.test(name)) name += UNSALTED_SUFFIX;

    const sameNameRecord = recordByLowerCaseName.get(name.toLowerCase());
    if (sameNameRecord && record.dataset === 'srLegacy') {
      if (!differsMaterially(record, sameNameRecord)) continue;
      name += SR_LEGACY_SUFFIX;
    }
    if (recordByLowerCaseName.has(name.toLowerCase())) {
      throw new Error(`fdcId ${record.fdcId} repeats the name "${name}"`);
    }
    recordByLowerCaseName.set(name.toLowerCase(), record);
    names.set(record, name);
  }
  return names;
}
