import type { EncodeOptions, PhotoStorage } from '../src/features/diary/application/services';
import type { FaultInjector } from './FaultInjector';

/** Files hold strings. A URI outside `file://` stands for its own content, as a data URL does. */
export class FakePhotoStorage implements PhotoStorage {
  /** Content by URI. */
  readonly cacheFiles = new Map<string, string>();
  documentsUri = 'file:///documents/';
  private createdFileCount = 0;

  constructor(
    private readonly faults: FaultInjector,
    /** Content by path. */
    readonly photoFiles = new Map<string, string>(),
  ) {}

  getUri(path: string): string {
    return this.documentsUri + path;
  }

  hasPhoto(path: string): boolean {
    return this.photoFiles.has(path);
  }

  async encodePhoto(sourceUri: string, _options: EncodeOptions): Promise<string> {
    await this.faults.onCall({ operation: 'encodePhoto', target: sourceUri });
    return this.createCacheFile(this.readFile(sourceUri));
  }

  async copyPhoto(sourceUri: string, path: string): Promise<void> {
    await this.faults.onCall({ operation: 'copyPhoto', target: path });
    this.photoFiles.set(path, this.readFile(sourceUri));
  }

  async deletePhoto(path: string): Promise<void> {
    await this.faults.onCall({ operation: 'deletePhoto', target: path });
    this.photoFiles.delete(path);
  }

  async deleteAllPhotos(): Promise<void> {
    await this.faults.onCall({ operation: 'deleteAllPhotos', target: '' });
    this.photoFiles.clear();
  }

  async clearCache(): Promise<void> {
    await this.faults.onCall({ operation: 'clearCache', target: '' });
    this.cacheFiles.clear();
  }

  getUsedBytes(): Promise<number> {
    return Promise.resolve(
      [...this.photoFiles.values()].reduce((total, content) => total + content.length, 0),
    );
  }

  /** Returns the new file's URI. */
  createCacheFile(content: string): string {
    const uri = `file:///cache/${++this.createdFileCount}`;
    this.cacheFiles.set(uri, content);
    return uri;
  }

  readFile(uri: string): string {
    if (!uri.startsWith('file://')) return uri;
    const content = this.cacheFiles.get(uri) ?? this.photoFiles.get(uri.replace(this.documentsUri, ''));
    if (content === undefined) throw new Error(`No file exists at ${uri}`);
    return content;
  }
}
