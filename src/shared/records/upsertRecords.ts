/** `records` with each of `changedRecords` appended, or replacing the record that has its id. */
export function upsertRecords<Item extends { id: string }>(
  records: readonly Item[],
  changedRecords: readonly Item[],
): Item[] {
  const recordsById = new Map<string, Item>();
  for (const record of [...records, ...changedRecords]) recordsById.set(record.id, record);
  return [...recordsById.values()];
}
