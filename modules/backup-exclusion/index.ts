import { requireOptionalNativeModule } from 'expo';

interface BackupExclusionModule {
  excludeFromBackup(directoryUri: string): void;
}

/**
 * Throws when `directoryUri` does not exist. The flag belongs to the directory, so a recreated directory
 * needs another call. Does nothing on Android, where the manifest disables backup for the whole app.
 */
export function excludeFromBackup(directoryUri: string): void {
  requireOptionalNativeModule<BackupExclusionModule>('BackupExclusion')?.excludeFromBackup(directoryUri);
}
