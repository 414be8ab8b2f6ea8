import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useHasNarrowColumns } from '../../../../shared/hooks/useHasNarrowColumns';
import { useIsRtl } from '../../../../shared/hooks/useIsRtl';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { useTheme } from '../../../../shared/theme/ThemeProvider';
import { SHADOWS } from '../../../../shared/theme/tokens';
import { Card, playHaptic, Tag, Text } from '../../../../shared/ui';
import { INTENSITIES, type Intensity } from '../../../diary/domain/craving';
import { clampIntensity, getIntensityAt, getTrackRatio } from '../../domain/intensityScale';

const THUMB_SIZE = 32;
const TRACK_HEIGHT = 10;
/** A drag must move this far sideways to activate, so that vertical drags still scroll the screen. */
const ACTIVATION_OFFSET = 6;
const SNAP_DURATION_MS = 120;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function SliderTrack({ value }: { value: Intensity }) {
  const { colors } = useTheme();
  const fillPercent = getTrackRatio(value) * 100;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fillPercent}%` as const, { duration: SNAP_DURATION_MS }),
  }));
  return (
    <View className="h-11 justify-center" style={{ paddingHorizontal: THUMB_SIZE / 2 }}>
      <View className="flex-row items-center rounded-full bg-border" style={{ height: TRACK_HEIGHT }}>
        <Animated.View
          style={[
            { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT, backgroundColor: colors.primary },
            fillStyle,
          ]}
        />
        <View
          className="-ms-4 rounded-full border-4 border-accent bg-surface"
          style={[{ width: THUMB_SIZE, height: THUMB_SIZE }, SHADOWS.raised]}
        />
      </View>
    </View>
  );
}

interface IntensitySliderProps {
  value: Intensity;
  onChange: (intensity: Intensity) => void;
}

export function IntensitySlider({ value, onChange }: IntensitySliderProps) {
  const { t } = useTranslation('cravings');
  const { formatNumber } = useLocalization();
  const isRtl = useIsRtl();
  const isStacked = useHasNarrowColumns();
  const [width, setWidth] = useState(0);
  const valueText = t('intensity.value', { value, level: t(`intensity.levels.${value}`) });

  function selectIntensity(intensity: Intensity) {
    if (intensity === value) return;
    playHaptic('selection');
    onChange(intensity);
  }

  function selectAtTouch({ x }: { x: number }) {
    selectIntensity(getIntensityAt((x - THUMB_SIZE / 2) / (width - THUMB_SIZE), isRtl));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('intensity-drag')
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
      .onStart(selectAtTouch)
      .onUpdate(selectAtTouch),
    Gesture.Tap()
      .withTestId('intensity-tap')
      .runOnJS(true)
      .maxDistance(ACTIVATION_OFFSET)
      .onStart(selectAtTouch),
  );

  return (
    <Card className="mt-1 px-4 pb-3 pt-2">
      {/* The height must not depend on the length of `valueText`, or the track would move during a drag. */}
      <View
        aria-hidden
        className={
          isStacked ? 'items-start gap-1 pt-2' : 'min-h-11 flex-row items-center justify-between gap-3'
        }
      >
        <Text weight="semibold" className="shrink">
          {t('intensity.title')}
        </Text>
        <Tag label={valueText} />
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          accessibilityRole="adjustable"
          aria-label={t('intensity.title')}
          aria-valuetext={valueText}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIntensity(clampIntensity(value + (nativeEvent.actionName === 'increment' ? 1 : -1)))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <SliderTrack value={value} />
          <View className="flex-row justify-between">
            {INTENSITIES.map((intensity) => (
              <Text
                key={intensity}
                variant="caption"
                color="textMuted"
                className="text-center"
                style={{ width: THUMB_SIZE }}
              >
                {formatNumber(intensity)}
              </Text>
            ))}
          </View>
        </View>
      </GestureDetector>
    </Card>
  );
}
