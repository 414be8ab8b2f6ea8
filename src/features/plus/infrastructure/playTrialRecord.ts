import * as v from 'valibot';

import type { KeyValueStorage } from '../../../shared/storage/KeyValueStorage';

// A Play purchase has no trial flag, so the app records which purchase began with one. The record only
// affects the trial's label and reminder, so a storage error must not fail a purchase or withhold Plus.
const STORAGE_KEY = 'billing:playTrial';
const FORMAT_VERSION = 1;

const storedRecordSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), purchaseToken: v.string(), dayCount: v.number() }),
);

export interface PlayTrialRecord {
  purchaseToken: string;
  dayCount: number;
}

export async function readPlayTrialRecord(storage: KeyValueStorage): Promise<PlayTrialRecord | null> {
  const result = v.safeParse(storedRecordSchema, await storage.getItem(STORAGE_KEY).catch(() => null));
  return result.success ? result.output : null;
}

export async function writePlayTrialRecord(storage: KeyValueStorage, record: PlayTrialRecord): Promise<void> {
  await storage
    .setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, ...record }))
    .catch(() => undefined);
}
