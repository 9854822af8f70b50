/** A file that cannot be restored. `message` is shown to the user. */
export class InvalidBackupError extends Error {
  constructor(message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'InvalidBackupError';
  }
}
