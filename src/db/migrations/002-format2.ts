export const FORMAT_2 = [
  // One row for each day, food or target that has changed since the last kept backup file.
  `CREATE TABLE unsaved_changes (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    key TEXT NOT NULL UNIQUE
  ) STRICT`,
  // Format 1 did not record whether a file was kept, so no day counts as saved.
  'INSERT INTO unsaved_changes (key) SELECT DISTINCT date FROM entries',
];
