/** The database was written by a later release. It is left untouched. */
export class NewerDatabaseError extends Error {
  constructor(databaseVersion: number, supportedVersion: number) {
    super(`Database user_version ${databaseVersion} exceeds supported ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}
