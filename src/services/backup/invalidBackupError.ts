/** A file that cannot be restored. `message` is shown to the diarist. */
export class InvalidBackupError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'InvalidBackupError';
  }
}
