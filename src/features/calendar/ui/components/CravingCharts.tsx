import sunriseImage from '@lobehub/fluent-emoji-3d/assets/1f305.webp';
import sunsetImage from '@lobehub/fluent-emoji-3d/assets/1f307.webp';
import moonImage from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import sunImage from '@lobehub/fluent-emoji-3d/assets/2600-fe0f.webp';
import { useTranslation } from 'react-i18next';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import type { Outcome, ReasonId } from '../../../diary/domain/craving';
import { OUTCOME_IMAGES, REASON_IMAGES } from '../../../diary/ui/cravingImages';
import type { CravingPatterns, Distribution, TimeOfDay } from '../../domain/patterns';
import { BarChart, type ChartRow } from './BarChart';

const TIME_OF_DAY_IMAGES: Record<TimeOfDay, number> = {
  morning: sunriseImage,
  afternoon: sunImage,
  evening: sunsetImage,
  night: moonImage,
};

export function CravingCharts({ reasons, timesOfDay, outcomes }: CravingPatterns) {
  const { t } = useTranslation(['calendar', 'diary']);
  const { formatNumber } = useLocalization();
  const getReasonName = (reasonId: ReasonId) => t(`diary:reasons.${reasonId}`);
  const getOutcomeName = (outcome: Outcome) => t(`diary:outcomes.${outcome}`);

  function createRows<Item extends string>(
    { totals }: Distribution<Item>,
    images: Record<Item, number>,
    getName: (item: Item) => string,
  ): ChartRow[] {
    return totals.map(({ item, value }) => ({
      name: getName(item),
      image: images[item],
      value,
      valueText: formatNumber(value),
      valueLabel: t('cravingCount', { count: value }),
      tone: 'craving',
    }));
  }

  return (
    <>
      <BarChart
        title={t('reasons.title')}
        summary={
          reasons.topItem
            ? t('reasons.summary', { reason: getReasonName(reasons.topItem) })
            : t('reasons.tie')
        }
        rows={createRows(reasons, REASON_IMAGES, getReasonName)}
      />
      <BarChart
        title={t('times.title')}
        summary={timesOfDay.topItem ? t(`times.summaries.${timesOfDay.topItem}`) : t('times.tie')}
        rows={createRows(timesOfDay, TIME_OF_DAY_IMAGES, (timeOfDay) => t(`times.names.${timeOfDay}`))}
      />
      <BarChart
        title={t('outcomes.title')}
        summary={
          outcomes.topItem
            ? t('outcomes.summary', { outcome: getOutcomeName(outcomes.topItem) })
            : t('outcomes.tie')
        }
        rows={createRows(outcomes, OUTCOME_IMAGES, getOutcomeName)}
      />
    </>
  );
}
