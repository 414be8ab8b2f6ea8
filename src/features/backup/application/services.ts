export interface BackupFileService {}
