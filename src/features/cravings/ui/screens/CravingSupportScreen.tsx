import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../app/navigation/routes';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { Button } from '../../../../shared/ui';
import { selectLoadedCraving } from '../../../diary/application/diarySlice';
import type { Craving } from '../../../diary/domain/craving';
import { REASON_IMAGES } from '../../../diary/ui/cravingImages';
import { useDiaryMonths } from '../../../diary/ui/useDiaryMonths';
import { getSkill } from '../../../skills/domain/skills';
import { FeatureCard } from '../../../skills/ui/components/FeatureCard';
import { isStrongIntensity } from '../../domain/rankSkills';
import { FlowScreen } from '../components/FlowScreen';
import { SuggestedSkill } from '../components/SuggestedSkill';

function getSubtitleKey({ reasonId, intensity }: Craving) {
  if (reasonId === 'hunger') return 'support.hunger';
  return isStrongIntensity(intensity) ? 'support.strong' : 'support.mild';
}

export function CravingSupportScreen({ navigation, route: { params: key } }: ScreenProps<'CravingSupport'>) {
  const { t } = useTranslation(['cravings', 'skills']);
  useDiaryMonths([key.localDate]);
  const craving = useAppSelector((state) => selectLoadedCraving(state, key.id));
  const isHungry = craving?.reasonId === 'hunger';

  return (
    <FlowScreen
      step={2}
      title={t('support.title')}
      subtitle={craving && t(getSubtitleKey(craving))}
      footer={
        <Button
          variant="soft"
          label={t('skills:readyToChoose')}
          onPress={() => navigation.navigate('CravingOutcome', key)}
        />
      }
    >
      {isHungry && (
        <FeatureCard image={REASON_IMAGES.hunger} title={t('meal.title')} summary={t('meal.summary')}>
          <Button label={t('meal.open')} onPress={() => navigation.navigate('RegularMeal', key)} />
        </FeatureCard>
      )}
      {craving?.suggestedSkillIds.map((skillId, skillIndex) => (
        <SuggestedSkill
          key={skillId}
          skill={getSkill(skillId)}
          isFeatured={skillIndex === 0 && !isHungry}
          onStart={() =>
            navigation.navigate('SkillPlayer', { skillId, craving: { ...key, reasonId: craving.reasonId } })
          }
        />
      ))}
    </FlowScreen>
  );
}
