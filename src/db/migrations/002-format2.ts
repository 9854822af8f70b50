export const FORMAT_2 = [
  // One row for each day, food or target that has changed since the last kept backup file.
  `CREATE TABLE unsaved_changes (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    key TEXT NOT NULL UNIQUE
  ) STRICT`,
  // Format 1 did not record whether a file was kept, so no day counts as saved.
  'INSERT INTO unsaved_changes (key) SELECT DISTINCT date FROM entries',
  `ALTER TABLE entries ADD COLUMN amount_json TEXT CHECK (amount_json IS NULL OR (
    json_extract(amount_json, '$.quantity') > 0
    AND json_extract(amount_json, '$.unit.sodiumMg') >= 0
    AND multiplier = 1
  ) IS 1)`,
  "ALTER TABLE entries ADD COLUMN serving_food_ref TEXT CHECK (serving_food_ref <> '')",
  "ALTER TABLE entries ADD COLUMN food_kind TEXT CHECK (food_kind IN ('product', 'recipe'))",
  `ALTER TABLE user_foods ADD COLUMN recipe_json TEXT CHECK (recipe_json IS NULL OR (
    json_array_length(recipe_json, '$.ingredients') BETWEEN 1 AND 60
    AND json_extract(recipe_json, '$.servingCount') BETWEEN 1 AND 100
  ) IS 1)`,
  'ALTER TABLE user_foods ADD COLUMN serving_grams REAL CHECK (serving_grams > 0)',
  `ALTER TABLE user_foods ADD COLUMN barcode TEXT
   CHECK (length(barcode) = 14 AND barcode NOT GLOB '*[^0-9]*')`,
  'CREATE INDEX user_foods_by_barcode ON user_foods (barcode) WHERE barcode IS NOT NULL',
  `CREATE TABLE day_notes (
    date TEXT PRIMARY KEY CHECK (date IS date(date)),
    is_partial INTEGER NOT NULL CHECK (is_partial IN (0, 1)),
    text TEXT NOT NULL CHECK (length(text) <= 500)
  ) STRICT, WITHOUT ROWID`,
  // Format 1 accepted a food entry without a food from an edited backup file.
  "UPDATE entries SET food_ref = 'unknown' WHERE food_ref IS NULL AND source <> 'quick'",
  'DROP INDEX entries_by_food',
];
