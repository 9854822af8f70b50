export type { BackupResult } from './backupFormat';
export { createBackupFile } from './createBackupFile';
export { readBackupFile } from './readBackupFile';
