import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { StorageFullError } from '../../../shared/storage/storageErrors';
import { deviceBackupFiles } from './deviceBackupFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.useRealTimers());
afterEach(() => jest.restoreAllMocks());

async function pickDirectory(directory: Directory) {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  const pickedDirectory = await deviceBackupFiles.pickDirectory();
  if (pickedDirectory === null) throw new Error('pickDirectory returned null');
  return pickedDirectory;
}

function createEmptyDirectory(name: string): Directory {
  const directory = new Directory(Paths.document, name);
  directory.create({ intermediates: true });
  return directory;
}

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('returns null for %s', async (code) => {
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

  expect(await deviceBackupFiles.pickDirectory()).toBeNull();
});

test('rejects when the picker fails', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No activity'));

  await expect(deviceBackupFiles.pickDirectory()).rejects.toThrow('No activity');
});

test('lists by name what it wrote', async () => {
  const directory = await pickDirectory(createEmptyDirectory('listing'));
  await directory.createDirectory('2026-12');
  await directory.writeJson('manifest.json', '{}');

  const { files, directories } = await directory.listChildren();

  expect([...directories.keys()]).toEqual(['2026-12']);
  expect(await files.get('manifest.json')?.readText()).toBe('{}');
});

test('lists by display name when document ids are opaque', async () => {
  const treeUri = 'content://com.android.providers.downloads.documents/tree/msd%3A1';
  const directory = await pickDirectory({
    uri: treeUri,
    list: () => [{ uri: `${treeUri}/document/msf%3A2`, name: 'msf:2' }],
    info: () => ({ exists: true, files: ['manifest.json'] }),
  } as Directory);

  const { files } = await directory.listChildren();

  expect(files.get('manifest.json')?.uri).toBe(`${treeUri}/document/msf%3A2`);
});

test.each([
  ['a.jpg', 'image/jpeg'],
  ['a.png', 'image/png'],
])('writes the bytes of %s as %s', async (name, mimeType) => {
  const source = createEmptyDirectory(`source-${name}`).createFile(name, mimeType);
  source.write(new Uint8Array([255, 216, 0]));
  const target = createEmptyDirectory(`target-${name}`);
  const createFile = jest.spyOn(target, 'createFile');

  await (await pickDirectory(target)).writePhoto(name, source.uri);

  expect(createFile).toHaveBeenCalledWith(name, mimeType);
  expect([...(await new File(target, name).bytes())]).toEqual([255, 216, 0]);
});

test('reports a full disk as StorageFullError', async () => {
  const target = createEmptyDirectory('full');
  jest.spyOn(target, 'createFile').mockImplementation(() => {
    throw new Error('write failed: ENOSPC (No space left on device)');
  });

  await expect((await pickDirectory(target)).writeJson('a.json', '{}')).rejects.toThrow(StorageFullError);
});

test('shares a CSV file from the Export cache with its byte-order mark', async () => {
  await deviceBackupFiles.shareCsv('entries.csv', '\uFEFFé');

  const file = new File(Paths.cache, 'Export', 'entries.csv');
  expect([...(await file.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
  expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.objectContaining({ mimeType: 'text/csv' }));
});
