type RefusalReason =
  | 'notBackup'
  | 'unfinished'
  | 'newerVersion'
  | 'missingFile'
  | 'damagedFile'
  | 'oversizedFile'
  | 'unsafePhotoPath'
  | 'unreadable'
  | 'diaryUnreadable';

/** Why a backup cannot be restored. `path` is relative to the backup's directory. */
export class BackupRefusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly path = '',
  ) {
    super(`Backup refused with reason "${reason}" at path "${path}"`);
  }
}
