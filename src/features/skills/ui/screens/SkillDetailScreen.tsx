import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../../../app/navigation/routes';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { Button, Notice, Screen, Tag, Text } from '../../../../shared/ui';
import { selectPractisedCount, selectSkillStatus } from '../../application/skillSelectors';
import { findSkillByOrder, getSkill, SKILLS } from '../../domain/skills';
import { isUnlocked } from '../../domain/skillStatus';
import { FeatureCard } from '../components/FeatureCard';
import { MarkPractisedButton } from '../components/MarkPractisedButton';
import { OrderLock, PlusLock } from '../components/SkillLocks';
import { SkillRow } from '../components/SkillRow';
import { StepList } from '../components/StepList';
import { SKILL_PICTURES } from '../skillPictures';
import { useSkillText } from '../useSkillText';

export function SkillDetailScreen({ navigation, route }: ScreenProps<'SkillDetail'>) {
  const { t } = useTranslation('skills');
  const skill = getSkill(route.params.skillId);
  const { title, summary, duration, steps } = useSkillText(skill);
  const status = useAppSelector((state) => selectSkillStatus(state, skill));
  const count = useAppSelector((state) => selectPractisedCount(state, skill));
  const nextSkill = count > 0 ? findSkillByOrder(skill.order + 1) : undefined;

  return (
    <Screen
      title={t('page.position', { order: skill.order, total: SKILLS.length })}
      footer={isUnlocked(status) && <MarkPractisedButton skill={skill} />}
    >
      <FeatureCard image={SKILL_PICTURES[skill.id].image} title={title} summary={summary} duration={duration}>
        {count > 0 && (
          <View className="flex-row">
            <Tag icon={CircleCheck} label={t('practisedCount', { count })} />
          </View>
        )}
        {isUnlocked(status) && (
          <Button
            icon={Play}
            label={t('start')}
            onPress={() => navigation.navigate('SkillPlayer', { skillId: skill.id })}
          />
        )}
      </FeatureCard>

      {status === 'plusLocked' && <PlusLock />}
      {status === 'orderLocked' && <OrderLock />}
      {status === 'readOnly' && (
        <Notice text={t('page.readOnly')}>
          <Button
            variant="surface"
            size="small"
            label={t('page.seePlus')}
            onPress={() => navigation.navigate('Plus')}
          />
        </Notice>
      )}
      {(isUnlocked(status) || status === 'readOnly') && <StepList steps={steps} />}

      {nextSkill && (
        <View className="gap-2">
          <Text role="heading" weight="semibold">
            {t('page.nextSkill')}
          </Text>
          <SkillRow
            skill={nextSkill}
            onPress={() => navigation.replace('SkillDetail', { skillId: nextSkill.id })}
          />
        </View>
      )}
    </Screen>
  );
}
