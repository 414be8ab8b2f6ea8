import * as v from 'valibot';
import { ValueTooLargeError } from './storageErrors';

export interface StoredFormat<Data> {
  schema: v.GenericSchema<unknown, Data>;
  /** `migrations[n]` converts version n + 1 to version n + 2, so adding one raises the format version. */
  migrations?: readonly ((data: unknown) => unknown)[];
}

/** Android cannot read back a value that exceeds its 2 MB cursor window. */
export const MAX_VALUE_BYTES = 2_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** iOS keeps shorter values in one shared manifest, where a later write can commit a rejected one. */
const MIN_VALUE_LENGTH = 1025;

const envelopeSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.unknown(),
});

function getVersion(format: StoredFormat<unknown>): number {
  return (format.migrations?.length ?? 0) + 1;
}

/** Throws `ValueTooLargeError` for a value that could be written but never read. */
export function encodeValue<Data>(format: StoredFormat<Data>, data: Data): string {
  const text = JSON.stringify({ version: getVersion(format), data });
  const canExceedLimit = text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  if (canExceedLimit && new TextEncoder().encode(text).length > MAX_VALUE_BYTES) {
    throw new ValueTooLargeError(MAX_VALUE_BYTES);
  }
  return text.padEnd(MIN_VALUE_LENGTH);
}

/** Parses, migrates and validates `text`. Throws if any step fails. */
export function decodeValue<Data>(format: StoredFormat<Data>, text: string): Data {
  const { version, data } = v.parse(envelopeSchema, JSON.parse(text));
  if (version > getVersion(format)) {
    throw new Error(`version must be at most ${getVersion(format)}, received ${version}`);
  }
  const migrations = format.migrations?.slice(version - 1) ?? [];
  return v.parse(
    format.schema,
    migrations.reduce((migratedData, migrate) => migrate(migratedData), data),
  );
}
