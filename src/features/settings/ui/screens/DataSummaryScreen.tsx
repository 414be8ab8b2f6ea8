import wave from '@lobehub/fluent-emoji-3d/assets/1f30a.webp';
import cookie from '@lobehub/fluent-emoji-3d/assets/1f36a.webp';
import camera from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import fire from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { Button, ListGroup, Notice, Screen, Text } from '../../../../shared/ui';
import { selectCheckInCount } from '../../../streak/application/streakSelectors';
import { loadDataSummary, type DataSummary } from '../../application/dataSummary';
import { toStorageSize } from '../../domain/storageSize';
import { BackupRow } from '../components/BackupRow';
import { DeleteAllDataRow } from '../components/DeleteAllDataRow';
import { StatisticCard } from '../components/StatisticCard';

export function DataSummaryScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const { formatNumber } = useLocalization();
  const checkInCount = useAppSelector(selectCheckInCount);
  const [summary, setSummary] = useState<DataSummary | null>(null);
  const photoSize = summary && toStorageSize(summary.photoByteCount);

  const reloadSummary = useCallback(() => {
    setSummary(null);
    void dispatch(loadDataSummary()).then(setSummary);
  }, [dispatch]);
  // A restore that starts from the backup row changes the totals.
  useFocusEffect(reloadSummary);

  return (
    <Screen title={t('summary.title')}>
      {summary?.isComplete === false && (
        <Notice tone="error" text={t('summary.incomplete')}>
          <Button size="small" variant="surface" label={t('common:actions.retry')} onPress={reloadSummary} />
        </Notice>
      )}
      <View className="flex-row flex-wrap gap-3">
        <StatisticCard
          image={cookie}
          tint="tintPeach"
          label={t('summary.entries')}
          value={summary && formatNumber(summary.entryCount)}
        />
        <StatisticCard
          image={wave}
          tint="tintPink"
          label={t('summary.cravings')}
          value={summary && formatNumber(summary.cravingCount)}
        />
        <StatisticCard
          image={fire}
          tint="tintYellow"
          label={t('summary.checkIns')}
          value={formatNumber(checkInCount)}
        />
        <StatisticCard
          image={camera}
          tint="tintBlue"
          label={t('summary.photos')}
          value={photoSize && t(`summary.${photoSize.unit}`, { value: photoSize.value })}
        />
      </View>
      <Text variant="caption" color="textMuted" className="px-4 text-center">
        {t('summary.note')}
      </Text>
      <ListGroup>
        <BackupRow />
        <DeleteAllDataRow />
      </ListGroup>
    </Screen>
  );
}
