export { createBackupFile } from './createBackupFile';
export { readBackupFile } from './readBackupFile';
