import cookie from '@lobehub/fluent-emoji-3d/assets/1f36a.webp';
import lock from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import spoon from '@lobehub/fluent-emoji-3d/assets/1f944.webp';
import stethoscope from '@lobehub/fluent-emoji-3d/assets/1fa7a.webp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { IllustrationTile, Text } from '../../../../shared/ui';
import { StepLayout } from './StepLayout';

const POINTS = [
  {
    image: cookie,
    tint: 'tintPeach',
    titleKey: 'introduction.smaller.title',
    bodyKey: 'introduction.smaller.body',
  },
  {
    image: lock,
    tint: 'tintYellow',
    titleKey: 'introduction.private.title',
    bodyKey: 'introduction.private.body',
  },
  {
    image: stethoscope,
    tint: 'tintBlue',
    titleKey: 'introduction.medical',
    bodyKey: 'legal:disclaimer.summary',
  },
] as const;

export function IntroductionStep() {
  const { t } = useTranslation(['onboarding', 'legal']);
  const isCompact = useIsCompact();
  return (
    <StepLayout image={spoon} title={t('introduction.title')}>
      {POINTS.map(({ image, tint, titleKey, bodyKey }) => (
        <View key={titleKey} accessible className="flex-row gap-3 px-1">
          {!isCompact && <IllustrationTile source={image} size={48} tint={tint} />}
          <View className="flex-1">
            <Text weight="semibold">{t(titleKey)}</Text>
            <Text color="textMuted">{t(bodyKey)}</Text>
          </View>
        </View>
      ))}
    </StepLayout>
  );
}
