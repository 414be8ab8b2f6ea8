import type { AppThunk } from '../../../app/store/storeTypes';
import { toLocalDate, type MonthKey } from '../../../shared/date/localDate';
import type { DiaryMonth } from '../../diary/domain/diaryMonth';
import { BYTE_ORDER_MARK, formatCsvRows, getCsvDialect, type CsvRow } from '../domain/csv';

export interface CsvTable {
  name: 'entries' | 'cravings';
  header: string[];
  listRows: (month: DiaryMonth) => CsvRow[];
}

/** Opens the share sheet unless the table has no rows. Unreadable months are left out and returned. */
export function shareCsv(
  table: CsvTable,
): AppThunk<Promise<{ rowCount: number; skippedMonthKeys: MonthKey[] }>> {
  return async (_dispatch, _getState, { diaryRepository, backupFiles, system }) => {
    // A spreadsheet follows the device's region, not the app's language.
    const dialect = getCsvDialect(system.getLocale().languageTags[0] ?? 'en');
    let text = BYTE_ORDER_MARK + formatCsvRows([table.header], dialect);
    let rowCount = 0;
    const skippedMonthKeys: MonthKey[] = [];
    for (const monthKey of await diaryRepository.listMonthKeys()) {
      const month = await diaryRepository.readMonth(monthKey).catch(() => null);
      if (month === null) skippedMonthKeys.push(monthKey);
      const rows = month ? table.listRows(month) : [];
      text += formatCsvRows(rows, dialect);
      rowCount += rows.length;
    }
    if (rowCount > 0) {
      await backupFiles.shareCsv(`Smidgen-${table.name}-${toLocalDate(new Date())}.csv`, text);
    }
    return { rowCount, skippedMonthKeys };
  };
}
