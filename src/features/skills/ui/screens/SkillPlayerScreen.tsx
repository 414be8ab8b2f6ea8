import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../../../app/navigation/routes';
import { useAppDispatch } from '../../../../shared/hooks/storeHooks';
import { useScreenAwake } from '../../../../shared/hooks/useScreenAwake';
import { GradientFill, LightStatusBar, playHaptic } from '../../../../shared/ui';
import { practiseSkill } from '../../application/practiseSkill';
import { getSkill } from '../../domain/skills';
import { PlayerCompletion } from '../components/PlayerCompletion';
import { PlayerSteps } from '../components/PlayerSteps';

export function SkillPlayerScreen({ navigation, route }: ScreenProps<'SkillPlayer'>) {
  const { skillId, craving } = route.params;
  const { t } = useTranslation(['skills', 'common']);
  const dispatch = useAppDispatch();
  const skill = getSkill(skillId);
  const [isComplete, setIsComplete] = useState(false);
  useScreenAwake();

  function finishPractice() {
    playHaptic('success');
    dispatch(practiseSkill(skill));
    setIsComplete(true);
  }

  function leavePlayer() {
    if (craving) navigation.replace('CravingOutcome', { id: craving.id, localDate: craving.localDate });
    else navigation.goBack();
  }

  return (
    <View className="flex-1">
      <LightStatusBar />
      <GradientFill name="player" isVertical />
      {isComplete ? (
        <PlayerCompletion
          skill={skill}
          continueLabel={craving ? t('readyToChoose') : t('common:actions.done')}
          onContinue={leavePlayer}
        />
      ) : (
        <PlayerSteps skill={skill} reasonId={craving?.reasonId} onFinish={finishPractice} />
      )}
    </View>
  );
}
