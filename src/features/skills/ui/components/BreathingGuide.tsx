import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { Text } from '../../../../shared/ui';
import { getBreathState } from '../../domain/breathing';
import { getElapsedMs, isRunning } from '../../domain/stopwatch';
import { useElapsedSeconds, type GuideProps } from '../useElapsedSeconds';
import { GuideDisc, GuideHalo } from './GuideDisc';

/** The halo's scale at the end of each phase. */
const PHASE_SCALES = { inhale: 1, exhale: 0.68 };

export function BreathingGuide(props: GuideProps) {
  const { stopwatch } = props;
  const { t } = useTranslation('skills');
  const { formatNumber } = useLocalization();
  const isMotionReduced = useReducedMotion();
  const elapsedSeconds = useElapsedSeconds(props);
  const { phase, remainingSeconds } = getBreathState(elapsedSeconds);
  const scale = useSharedValue(isMotionReduced ? PHASE_SCALES.inhale : PHASE_SCALES.exhale);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const caption = t(isRunning(stopwatch) ? `player.${phase}` : 'player.paused');
  // The first phase is not announced, because it would interrupt the announcement of the step.
  useAnnouncement(elapsedSeconds > 0 ? caption : undefined);

  useEffect(() => {
    if (isMotionReduced || !isRunning(stopwatch)) return;
    const breath = getBreathState(getElapsedMs(stopwatch, Date.now()) / millisecondsInSecond);
    const duration = breath.remainingSeconds * millisecondsInSecond;
    scale.set(withTiming(PHASE_SCALES[phase], { duration, easing: Easing.inOut(Easing.sin) }));
    return () => cancelAnimation(scale);
  }, [isMotionReduced, phase, scale, stopwatch]);

  return (
    <GuideDisc
      label={caption}
      caption={caption}
      backdrop={
        <Animated.View style={[StyleSheet.absoluteFill, haloStyle]}>
          <GuideHalo />
        </Animated.View>
      }
    >
      <Text variant="display" color="onPrimary">
        {formatNumber(remainingSeconds)}
      </Text>
    </GuideDisc>
  );
}
