import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasNarrowColumns } from '../../../../shared/hooks/useHasNarrowColumns';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { Illustration, Option, Text } from '../../../../shared/ui';
import { REASON_IDS, type ReasonId } from '../../../diary/domain/craving';
import { REASON_IMAGES } from '../../../diary/ui/cravingImages';

interface ReasonOptionsProps {
  selectedId: ReasonId | null;
  onSelect: (reasonId: ReasonId) => void;
}

export function ReasonOptions({ selectedId, onSelect }: ReasonOptionsProps) {
  const { t } = useTranslation(['cravings', 'diary']);
  const isCompact = useIsCompact();
  const isStacked = useHasNarrowColumns() && !isCompact;
  const layoutClass = isStacked ? 'gap-1 py-2' : 'flex-row gap-2 py-3';
  return (
    <View role="radiogroup" aria-label={t('reason.title')} className="flex-row flex-wrap gap-2.5">
      {REASON_IDS.map((reasonId) => (
        <Option
          key={reasonId}
          label={t(`diary:reasons.${reasonId}`)}
          isSelected={reasonId === selectedId}
          onSelect={() => onSelect(reasonId)}
          className={`grow items-center rounded-button px-2.5 ${layoutClass} ${isCompact ? 'basis-full' : 'basis-2/5'}`}
        >
          <Illustration source={REASON_IMAGES[reasonId]} size={isStacked ? 30 : 36} />
          <Text variant="caption" weight="medium" className={isStacked ? 'text-center' : 'flex-1'}>
            {t(`diary:reasons.${reasonId}`)}
          </Text>
        </Option>
      ))}
    </View>
  );
}
