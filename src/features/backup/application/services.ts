export interface BackupFile {
  /** A source for `PhotoStorage.copyPhoto`. */
  readonly uri: string;
  getByteCount(): number;
  readText(): Promise<string>;
}

/** A directory's children by name. */
export interface DirectoryListing {
  files: Map<string, BackupFile>;
  directories: Map<string, BackupDirectory>;
}

/**
 * A directory that the user picked, or one inside it. Children are found by listing, because an Android document
 * URI cannot be joined with a name. Writes create new files and can reject with `StorageFullError`.
 */
export interface BackupDirectory {
  listChildren(): Promise<DirectoryListing>;
  createDirectory(name: string): Promise<BackupDirectory>;
  writeJson(name: string, text: string): Promise<void>;
  writePhoto(name: string, sourceUri: string): Promise<void>;
  deleteRecursively(): Promise<void>;
}

export interface BackupFileService {
  /** Null if the user closes the picker. */
  pickDirectory(): Promise<BackupDirectory | null>;
  /** Writes `text` as UTF-8 to the cache and opens the share sheet. */
  shareCsv(fileName: string, text: string): Promise<void>;
}
