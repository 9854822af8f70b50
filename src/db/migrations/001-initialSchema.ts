// Limits and enums are literals, not imports: this SQL must not change when the domain does.

const CATEGORIES = `(
  'Bakery', 'Dairy & eggs', 'Meat', 'Seafood', 'Sandwiches', 'Meals', 'Soups', 'Grains & cereal',
  'Vegetables', 'Fruit', 'Beans & nuts', 'Snacks', 'Sweets', 'Drinks', 'Sauces & fats',
  'Salt & spices'
)`;

function buildTextCondition(column: string, maxLength: number): string {
  return `trim(${column}) <> '' AND length(${column}) BETWEEN 1 AND ${maxLength}`;
}

/** The modifier makes `date` normalize a day that does not exist, such as February 30. */
function buildDateCondition(expression: string): string {
  return `${expression} GLOB '[1-9]???-??-??' AND date(${expression}, '+0 days') IS ${expression}`;
}

function buildTimestampCondition(column: string): string {
  return `${buildDateCondition(`substr(${column}, 1, 10)`)}
    AND ${column} GLOB '??????????T??:??:??*' AND substr(${column}, 12, 2) < '24'
    AND (${column} GLOB '*Z' OR ${column} GLOB '*[+-]??:??')
    AND julianday(${column}) IS NOT NULL`;
}

export const INITIAL_SCHEMA = [
  `CREATE TABLE entries (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE CHECK (${buildTextCondition('id', 100)}),
    date TEXT NOT NULL CHECK (date = substr(logged_at, 1, 10)),
    logged_at TEXT NOT NULL CHECK (${buildTimestampCondition('logged_at')}),
    logged_instant REAL GENERATED ALWAYS AS (julianday(logged_at)) STORED,
    source TEXT NOT NULL CHECK (source IN ('bundled', 'user', 'quick')),
    food_ref TEXT CHECK (${buildTextCondition('food_ref', 100)}),
    name_snapshot TEXT NOT NULL CHECK (${buildTextCondition('name_snapshot', 500)}),
    serving_text_snapshot TEXT CHECK (${buildTextCondition('serving_text_snapshot', 500)}),
    category_snapshot TEXT CHECK (category_snapshot IN ${CATEGORIES}),
    base_mg INTEGER NOT NULL CHECK (base_mg BETWEEN 0 AND 20000),
    multiplier REAL NOT NULL CHECK (multiplier IN (0.5, 1, 2)),
    sodium_mg INTEGER NOT NULL CHECK (sodium_mg = round(base_mg * multiplier)),
    CHECK (source <> 'quick' OR multiplier = 1)
  ) STRICT`,
  // Includes sodium_mg so that day totals are read from the index alone.
  'CREATE INDEX entries_by_date ON entries (date, sodium_mg)',
  'CREATE INDEX entries_by_instant ON entries (logged_instant, id)',
  'CREATE INDEX entries_by_food ON entries (food_ref)',

  `CREATE TABLE user_foods (
    id TEXT PRIMARY KEY CHECK (${buildTextCondition('id', 100)}),
    name TEXT NOT NULL CHECK (${buildTextCondition('name', 80)}),
    category TEXT CHECK (category IN ${CATEGORIES}),
    serving_text TEXT NOT NULL CHECK (${buildTextCondition('serving_text', 40)}),
    sodium_mg_per_serving INTEGER NOT NULL CHECK (sodium_mg_per_serving BETWEEN 0 AND 20000),
    created_at TEXT NOT NULL CHECK (${buildTimestampCondition('created_at')}),
    updated_at TEXT NOT NULL CHECK (${buildTimestampCondition('updated_at')})
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE targets (
    effective_from TEXT PRIMARY KEY CHECK (${buildDateCondition('effective_from')}),
    mode TEXT NOT NULL CHECK (mode IN ('none', 'under', 'atLeast')),
    value_mg INTEGER CHECK (value_mg BETWEEN 100 AND 20000),
    CHECK ((mode = 'none') = (value_mg IS NULL))
  ) STRICT, WITHOUT ROWID`,

  // An unlisted name passes, so that a new setting needs no migration.
  `CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value_json TEXT NOT NULL CHECK (json_valid(value_json)),
    CHECK (CASE
      WHEN name = 'weekStart' THEN value_json IN ('"mon"', '"sun"')
      WHEN name = 'isTargetBannerDismissed' THEN value_json IN ('true', 'false')
      WHEN name IN ('lastBackupDate', 'backupPromptDismissedDate')
        THEN value_json = 'null' OR (${buildDateCondition("json_extract(value_json, '$')")})
    END)
  ) STRICT, WITHOUT ROWID`,
];
