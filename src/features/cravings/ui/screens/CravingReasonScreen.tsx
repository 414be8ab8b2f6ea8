import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../app/navigation/routes';
import { useAppDispatch } from '../../../../shared/hooks/storeHooks';
import { useExclusiveAction } from '../../../../shared/hooks/useExclusiveAction';
import { useWriteErrorHandler } from '../../../../shared/messages/useWriteErrorHandler';
import { Button } from '../../../../shared/ui';
import type { Intensity, ReasonId } from '../../../diary/domain/craving';
import type { RecordKey } from '../../../diary/domain/diaryMonth';
import { saveOpenCraving } from '../../application/cravingThunks';
import { FlowScreen } from '../components/FlowScreen';
import { IntensitySlider } from '../components/IntensitySlider';
import { ReasonOptions } from '../components/ReasonOptions';

const DEFAULT_INTENSITY = 3;

export function CravingReasonScreen({ navigation }: ScreenProps<'CravingReason'>) {
  const { t } = useTranslation('cravings');
  const dispatch = useAppDispatch();
  const [reasonId, setReasonId] = useState<ReasonId | null>(null);
  const [intensity, setIntensity] = useState<Intensity>(DEFAULT_INTENSITY);
  // Set by the first save, so that going back and changing the reason updates the same craving.
  const [savedKey, setSavedKey] = useState<RecordKey>();

  const [showSupport, isSaving] = useExclusiveAction(async () => {
    if (reasonId === null) return;
    const key = await dispatch(saveOpenCraving({ reasonId, intensity }, savedKey));
    setSavedKey(key);
    if (navigation.isFocused()) navigation.navigate('CravingSupport', key);
  }, useWriteErrorHandler());

  return (
    <FlowScreen
      step={1}
      title={t('reason.title')}
      footer={
        <Button
          label={t('reason.submit')}
          isDisabled={reasonId === null}
          isBusy={isSaving}
          onPress={showSupport}
        />
      }
    >
      <ReasonOptions selectedId={reasonId} onSelect={setReasonId} />
      <IntensitySlider value={intensity} onChange={setIntensity} />
    </FlowScreen>
  );
}
