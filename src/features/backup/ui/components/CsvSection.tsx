import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch } from '../../../../shared/hooks/storeHooks';
import { useExclusiveAction } from '../../../../shared/hooks/useExclusiveAction';
import { showMessage } from '../../../../shared/messages/messageSlice';
import { StorageFullError } from '../../../../shared/storage/storageErrors';
import { Button, Card, Notice, Text } from '../../../../shared/ui';
import { shareCsv, type CsvTable } from '../../application/shareCsv';
import { useBackupText } from '../useBackupText';
import { useCsvTables } from '../useCsvTables';

export function CsvSection() {
  const { t } = useTranslation(['backup', 'common']);
  const dispatch = useAppDispatch();
  const tables = useCsvTables();
  const { formatSkippedMonths } = useBackupText();
  const [activeTableName, setActiveTableName] = useState<CsvTable['name']>();
  const [errorText, setErrorText] = useState<string>();

  const [shareTable, isSharing] = useExclusiveAction(
    async (table: CsvTable) => {
      setActiveTableName(table.name);
      setErrorText(undefined);
      const { rowCount, skippedMonthKeys } = await dispatch(shareCsv(table));
      if (skippedMonthKeys.length > 0) setErrorText(formatSkippedMonths(skippedMonthKeys));
      else if (rowCount === 0) dispatch(showMessage({ kind: 'info', text: t('csv.empty') }));
    },
    (error) =>
      setErrorText(t(error instanceof StorageFullError ? 'common:errors.storageFull' : 'errors.csvFailed')),
  );

  return (
    <Card className="gap-3 p-4">
      <View className="gap-1">
        <Text role="heading" weight="semibold">
          {t('csv.title')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('csv.hint')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {Object.values(tables).map((table) => (
          <Button
            key={table.name}
            variant="soft"
            size="small"
            icon={Share}
            label={t(`csv.${table.name}`)}
            isBusy={isSharing && activeTableName === table.name}
            onPress={() => shareTable(table)}
            className="max-w-full grow"
          />
        ))}
      </View>
      {errorText && <Notice tone="error" text={errorText} />}
    </Card>
  );
}
