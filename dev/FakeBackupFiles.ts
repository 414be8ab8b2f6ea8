import type {
  BackupDirectory,
  BackupFile,
  BackupFileService,
  DirectoryListing,
} from '../src/features/backup/application/services';
import type { FakePhotoStorage } from './FakePhotoStorage';
import type { FaultInjector } from './FaultInjector';

/** The storage outside the app, which Delete all data does not touch. */
export class FakeBackupFiles implements BackupFileService {
  /** Content by path. A directory exists as long as a path starts with it. */
  readonly files = new Map<string, string>();
  /** What the picker returns: empty for the root, a path that ends in a slash, or null for a closed picker. */
  pickedPath: string | null = '';
  readonly sharedFiles: { fileName: string; text: string }[] = [];

  constructor(
    private readonly photoStorage: FakePhotoStorage,
    private readonly faults: FaultInjector,
  ) {}

  pickDirectory(): Promise<BackupDirectory | null> {
    return Promise.resolve(this.pickedPath === null ? null : this.openDirectory(this.pickedPath));
  }

  async shareCsv(fileName: string, text: string): Promise<void> {
    await this.faults.onCall({ operation: 'shareCsv', target: fileName });
    this.sharedFiles.push({ fileName, text });
  }

  openDirectory(path = ''): BackupDirectory {
    return {
      listChildren: () => this.listChildren(path),
      createDirectory: async (name) => {
        await this.faults.onCall({ operation: 'writeBackup', target: path + name });
        return this.openDirectory(`${path}${name}/`);
      },
      writeJson: (name, text) => this.writeFile(path + name, text),
      writePhoto: (name, sourceUri) => this.writeFile(path + name, this.photoStorage.readFile(sourceUri)),
      deleteRecursively: async () => {
        await this.faults.onCall({ operation: 'deleteBackup', target: path });
        for (const filePath of this.files.keys()) if (filePath.startsWith(path)) this.files.delete(filePath);
      },
    };
  }

  /** As on a device, the file exists before it has its content. */
  private async writeFile(path: string, content: string): Promise<void> {
    if (this.files.has(path)) throw new Error(`A file already exists at ${path}`);
    this.files.set(path, '');
    await this.faults.onCall({ operation: 'writeBackup', target: path });
    this.files.set(path, content);
  }

  private async listChildren(path: string): Promise<DirectoryListing> {
    await this.faults.onCall({ operation: 'readBackup', target: path });
    const listing: DirectoryListing = { files: new Map(), directories: new Map() };
    for (const [filePath, content] of this.files) {
      if (!filePath.startsWith(path)) continue;
      const [name = '', childName] = filePath.slice(path.length).split('/');
      if (childName === undefined) listing.files.set(name, this.openFile(filePath, content));
      else if (!listing.directories.has(name)) {
        listing.directories.set(name, this.openDirectory(`${path}${name}/`));
      }
    }
    return listing;
  }

  private openFile(path: string, content: string): BackupFile {
    return {
      // FakePhotoStorage reads a URI outside `file://` as its own content.
      uri: content,
      getByteCount: () => content.length,
      readText: async () => {
        await this.faults.onCall({ operation: 'readBackup', target: path });
        return content;
      },
    };
  }
}
