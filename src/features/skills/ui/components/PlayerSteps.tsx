import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { Button, Icon, IconButton, playHaptic, Text } from '../../../../shared/ui';
import type { ReasonId } from '../../../diary/domain/craving';
import type { Skill } from '../../domain/skills';
import { isRunning, startStopwatch, toggleStopwatch } from '../../domain/stopwatch';
import { SKILL_PICTURES } from '../skillPictures';
import { useSkillText } from '../useSkillText';
import { BreathingGuide } from './BreathingGuide';
import { GuideDisc, GuidePicture } from './GuideDisc';
import { PlayerLayout } from './PlayerLayout';
import { TimerGuide } from './TimerGuide';

interface PlayerStepsProps {
  skill: Skill;
  reasonId?: ReasonId;
  onFinish: () => void;
}

/** An elapsed guide does not advance the step, so that the user sets the pace. */
export function PlayerSteps({ skill, reasonId, onFinish }: PlayerStepsProps) {
  const { t } = useTranslation('skills');
  const { title, steps } = useSkillText(skill, reasonId);
  const [stepIndex, setStepIndex] = useState(0);
  const [stopwatch, setStopwatch] = useState(() => startStopwatch(Date.now()));
  const [hasElapsed, setHasElapsed] = useState(false);
  const guide = hasElapsed ? undefined : skill.guides.find((item) => item.stepIndex === stepIndex);
  const isLastStep = stepIndex === steps.length - 1;
  useAnnouncement(hasElapsed ? t('player.timeUp') : steps[stepIndex]);

  function startStep(nextStepIndex: number) {
    setStepIndex(nextStepIndex);
    setStopwatch(startStopwatch(Date.now()));
    setHasElapsed(false);
  }

  function handleElapse() {
    playHaptic('impact');
    setHasElapsed(true);
  }

  function renderGuide() {
    if (hasElapsed) {
      return (
        <GuideDisc label={t('player.timeUp')}>
          <Icon icon={Check} size={56} color="onPrimary" />
        </GuideDisc>
      );
    }
    if (!guide) return <GuidePicture source={SKILL_PICTURES[skill.id].image} />;
    const guideProps = { stopwatch, durationSeconds: guide.seconds, onElapse: handleElapse };
    return guide.kind === 'breathing' ? <BreathingGuide {...guideProps} /> : <TimerGuide {...guideProps} />;
  }

  const pauseButton = (
    <IconButton
      variant="onDark"
      icon={isRunning(stopwatch) ? Pause : Play}
      label={t(isRunning(stopwatch) ? 'player.pause' : 'player.resume')}
      onPress={() => setStopwatch(toggleStopwatch(stopwatch, Date.now()))}
    />
  );

  const footer = (
    <>
      {stepIndex > 0 && (
        <IconButton
          variant="onDark"
          icon={ArrowLeft}
          isDirectional
          label={t('player.previous')}
          onPress={() => startStep(stepIndex - 1)}
        />
      )}
      <Button
        variant={guide ? 'onDark' : 'primary'}
        label={t(isLastStep ? 'player.finish' : 'player.next')}
        className="flex-1"
        onPress={isLastStep ? onFinish : () => startStep(stepIndex + 1)}
      />
    </>
  );

  return (
    <PlayerLayout
      title={title}
      subtitle={t('player.step', { step: stepIndex + 1, total: steps.length })}
      action={guide && pauseButton}
      footer={footer}
      scrollKey={stepIndex}
    >
      {renderGuide()}
      {/* The minimum height keeps the disc still between steps of different lengths. */}
      <View className="min-h-32">
        <Text variant="heading" weight="medium" color="onDark" className="text-center">
          {steps[stepIndex]}
        </Text>
      </View>
    </PlayerLayout>
  );
}
