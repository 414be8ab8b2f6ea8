import starImage from '@lobehub/fluent-emoji-3d/assets/1f31f.webp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { Button, Text } from '../../../../shared/ui';
import { selectPractisedCount } from '../../application/skillSelectors';
import type { Skill } from '../../domain/skills';
import { GuidePicture } from './GuideDisc';
import { PlayerLayout } from './PlayerLayout';

interface PlayerCompletionProps {
  skill: Skill;
  continueLabel: string;
  onContinue: () => void;
}

export function PlayerCompletion({ skill, continueLabel, onContinue }: PlayerCompletionProps) {
  const { t } = useTranslation(['skills']);
  const count = useAppSelector((state) => selectPractisedCount(state, skill));
  useAnnouncement(t('player.completeTitle'));
  return (
    <PlayerLayout
      title={t(skill.titleKey)}
      subtitle={count > 0 ? t('practisedCount', { count }) : undefined}
      footer={<Button label={continueLabel} className="flex-1" onPress={onContinue} />}
    >
      <Animated.View entering={ZoomIn.duration(300)}>
        <GuidePicture source={starImage} />
      </Animated.View>
      <View className="min-h-32 gap-1">
        <Text role="heading" variant="title" color="onDark" className="text-center">
          {t('player.completeTitle')}
        </Text>
        <Text color="onDarkMuted" className="text-center">
          {t('player.completeBody')}
        </Text>
      </View>
    </PlayerLayout>
  );
}
