import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../app/navigation/routes';
import { useAppDispatch } from '../../../../shared/hooks/storeHooks';
import { useExclusiveAction } from '../../../../shared/hooks/useExclusiveAction';
import { showMessage } from '../../../../shared/messages/messageSlice';
import { useWriteErrorHandler } from '../../../../shared/messages/useWriteErrorHandler';
import type { ColorName } from '../../../../shared/theme/tokens';
import { ActionCard, Button, playHaptic } from '../../../../shared/ui';
import { OUTCOMES, type Outcome } from '../../../diary/domain/craving';
import { OUTCOME_IMAGES } from '../../../diary/ui/cravingImages';
import { resolveWithoutFood } from '../../application/cravingThunks';
import { FlowScreen } from '../components/FlowScreen';

const OUTCOME_TINTS: Record<Outcome, ColorName> = {
  usual: 'tintPeach',
  smaller: 'tintPink',
  alternative: 'tintYellow',
  none: 'tintGreen',
};

export function CravingOutcomeScreen({ navigation, route: { params: key } }: ScreenProps<'CravingOutcome'>) {
  const { t } = useTranslation(['cravings', 'diary']);
  const dispatch = useAppDispatch();

  function returnToToday() {
    navigation.popTo('Tabs', { screen: 'Today' });
  }

  const [saveWithoutFood, isSaving] = useExclusiveAction(async () => {
    await dispatch(resolveWithoutFood(key));
    playHaptic('success');
    dispatch(showMessage({ kind: 'saved', text: t('outcome.saved') }));
    returnToToday();
  }, useWriteErrorHandler());

  function selectOutcome(outcome: Outcome) {
    if (outcome === 'none') saveWithoutFood();
    else navigation.navigate('LogFood', { cravingLink: { ...key, outcome } });
  }

  return (
    <FlowScreen
      step={3}
      title={t('outcome.title')}
      subtitle={t('outcome.subtitle')}
      footer={
        <Button variant="plain" label={t('outcome.later')} isDisabled={isSaving} onPress={returnToToday} />
      }
    >
      {OUTCOMES.map((outcome) => (
        <ActionCard
          key={outcome}
          image={OUTCOME_IMAGES[outcome]}
          imageSize={76}
          tint={OUTCOME_TINTS[outcome]}
          title={t(`diary:outcomes.${outcome}`)}
          subtitle={t(outcome === 'none' ? 'outcome.withoutPhoto' : 'outcome.withPhoto')}
          isDisabled={isSaving}
          onPress={() => selectOutcome(outcome)}
        />
      ))}
    </FlowScreen>
  );
}
