import { useTranslation } from 'react-i18next';
import { selectCurrentLocalDate, selectCurrentTimestamp } from '../../../../shared/date/clockSlice';
import { addLocalDays } from '../../../../shared/date/localDate';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { ActionCard } from '../../../../shared/ui';
import { REASON_IMAGES } from '../../../diary/ui/cravingImages';
import { useDiaryMonths } from '../../../diary/ui/useDiaryMonths';
import { findLatestOpenCraving } from '../../domain/openCravings';

/** Offers to finish the latest open craving, which can date from before midnight. */
export function OpenCravingCard() {
  const { t } = useTranslation('cravings');
  const navigation = useAppNavigation();
  const { formatTime, joinDetails } = useLocalization();
  const currentDate = useAppSelector(selectCurrentLocalDate);
  const { months } = useDiaryMonths([addLocalDays(currentDate, -1), currentDate]);
  const cravings = Object.values(months).flatMap((month) => month.cravings);
  const craving = useAppSelector((state) =>
    findLatestOpenCraving(cravings, Date.parse(selectCurrentTimestamp(state))),
  );
  if (!craving) return null;

  return (
    <ActionCard
      image={REASON_IMAGES[craving.reasonId]}
      tint="cravingSurface"
      title={t('open.title')}
      subtitle={joinDetails([formatTime(craving.localTime), t('open.hint')])}
      onPress={() => navigation.navigate('CravingOutcome', { id: craving.id, localDate: craving.localDate })}
    />
  );
}
