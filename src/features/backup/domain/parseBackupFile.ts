import * as v from 'valibot';
import { toMonthKey } from '../../../shared/date/localDate';
import { diaryMonthSchema, type DiaryMonth } from '../../diary/domain/diaryMonth';
import {
  FORMAT_VERSION,
  MANIFEST_FILE_NAME,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
  type ManifestMonth,
} from './backupFormat';
import { BackupRefusal } from './BackupRefusal';

const PHOTO_PATH_FIELD = /\.(photo|thumbnail|cutout)Path$/;

export function parseJson(text: string, path: string): unknown {
  try {
    // trim also removes a byte-order mark, which JSON.parse rejects.
    return JSON.parse(text.trim());
  } catch {
    throw new BackupRefusal('damagedFile', path);
  }
}

export function validateData<Data>(
  schema: v.GenericSchema<unknown, Data>,
  data: unknown,
  path: string,
): Data {
  const result = v.safeParse(schema, data, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const isUnsafePath = issue.type === 'regex' && PHOTO_PATH_FIELD.test(v.getDotPath(issue) ?? '');
  throw new BackupRefusal(isUnsafePath ? 'unsafePhotoPath' : 'damagedFile', path);
}

export function validateManifest(data: unknown): Manifest {
  if (!v.is(manifestHeaderSchema, data)) throw new BackupRefusal('notBackup');
  if (data.version > FORMAT_VERSION) throw new BackupRefusal('newerVersion');
  return validateData(manifestSchema, data, MANIFEST_FILE_NAME);
}

export function validateMonth(data: unknown, expected: ManifestMonth, path: string): DiaryMonth {
  const { entries, cravings } = validateData(diaryMonthSchema, data, path);
  const records = [...entries, ...cravings];
  const isConsistent =
    entries.length === expected.entryCount &&
    cravings.length === expected.cravingCount &&
    new Set(records.map((record) => record.id)).size === records.length &&
    records.every((record) => toMonthKey(record.localDate) === expected.monthKey);
  if (!isConsistent) throw new BackupRefusal('damagedFile', path);
  return { entries, cravings };
}
