import { secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { useTheme } from '../../../../shared/theme/ThemeProvider';
import { Text } from '../../../../shared/ui';
import { isRunning } from '../../domain/stopwatch';
import { useElapsedSeconds, type GuideProps } from '../useElapsedSeconds';
import { GuideDisc } from './GuideDisc';

const RING = { cx: 50, cy: 50, r: 40, fill: 'none', strokeWidth: 3 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

function TimerRing({ remainingRatio }: { remainingRatio: number }) {
  const { colors } = useTheme();
  return (
    <View className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Circle {...RING} stroke={colors.onDark} strokeOpacity={0.15} />
        <Circle
          {...RING}
          stroke={colors.primary}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * remainingRatio, CIRCUMFERENCE]}
          transform="rotate(-90 50 50)"
        />
      </Svg>
    </View>
  );
}

export function TimerGuide(props: GuideProps) {
  const { t } = useTranslation('skills');
  const { formatNumber } = useLocalization();
  const remainingSeconds = props.durationSeconds - useElapsedSeconds(props);
  const minutes = formatNumber(Math.floor(remainingSeconds / secondsInMinute));
  const seconds = formatNumber(remainingSeconds % secondsInMinute).padStart(2, formatNumber(0));
  const time = `${minutes}:${seconds}`;
  return (
    <GuideDisc
      label={t('player.timeLeft', { time })}
      caption={isRunning(props.stopwatch) ? undefined : t('player.paused')}
      backdrop={<TimerRing remainingRatio={remainingSeconds / props.durationSeconds} />}
    >
      <Text variant="display" color="onPrimary">
        {time}
      </Text>
    </GuideDisc>
  );
}
