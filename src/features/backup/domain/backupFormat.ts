import { lightFormat } from 'date-fns/lightFormat';
import * as v from 'valibot';
import { timestampSchema } from '../../../shared/date/dateSchemas';
import { PHOTO_DIRECTORY } from '../../diary/domain/foodEntry';

export const FORMAT_NAME = 'smidgen-backup';
export const FORMAT_VERSION = 1;
export const DIRECTORY_PREFIX = 'Smidgen-backup';
export const MANIFEST_FILE_NAME = 'manifest.json';
export const PROFILE_FILE_NAME = 'profile.json';
export const RECORDS_FILE_NAME = 'records.json';

/** Four times the limit of a stored month, which leaves room for indentation and CRLF line ends. */
export const MAX_JSON_BYTES = 8_000_000;

const monthKeySchema = v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/));
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** The manifest fields that every format version keeps. */
export const manifestHeaderSchema = v.object({
  format: v.literal(FORMAT_NAME),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export const manifestSchema = v.object({
  ...manifestHeaderSchema.entries,
  createdAt: v.pipe(
    timestampSchema,
    v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
  ),
  months: v.array(v.object({ monthKey: monthKeySchema, entryCount: countSchema, cravingCount: countSchema })),
  /** Months that were unreadable on the exporting device. */
  skippedMonthKeys: v.array(monthKeySchema),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;
export type ManifestMonth = Manifest['months'][number];

/** Such names sort by time and are valid on every file system. */
export function createDirectoryName(date: Date): string {
  return `${DIRECTORY_PREFIX}-${lightFormat(date, 'yyyy-MM-dd-HHmmss')}`;
}

/** The name of the photo's file in its month's subdirectory. */
export function toPhotoFileName(photoPath: string): string {
  return photoPath.slice(`${PHOTO_DIRECTORY}/`.length);
}

export function countRecords({ months }: Manifest) {
  return {
    entryCount: months.reduce((total, month) => total + month.entryCount, 0),
    cravingCount: months.reduce((total, month) => total + month.cravingCount, 0),
  };
}
