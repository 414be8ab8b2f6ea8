import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { Button, Card, Icon, Text } from '../../../../shared/ui';
import { selectSkillProgress } from '../../application/skillsSlice';
import { FREE_SKILL_COUNT, SKILLS } from '../../domain/skills';
import { findFirstUnpractisedSkill } from '../../domain/skillStatus';

interface LockCardProps {
  title: string;
  body: string;
  isPlus?: boolean;
  children: ReactNode;
}

function LockCard({ title, body, isPlus = false, children }: LockCardProps) {
  return (
    <Card className="gap-2 p-5">
      <View className={`self-center rounded-full p-4 ${isPlus ? 'bg-plusSurface' : 'bg-surfaceInset'}`}>
        <Icon icon={Lock} size={26} color={isPlus ? 'plus' : 'textMuted'} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="mb-2 text-center">
        {body}
      </Text>
      {children}
    </Card>
  );
}

export function PlusLock() {
  const { t } = useTranslation('skills');
  const navigation = useAppNavigation();
  return (
    <LockCard
      isPlus
      title={t('page.plusLockTitle')}
      body={t('page.plusLockBody', { first: FREE_SKILL_COUNT + 1, last: SKILLS.length })}
    >
      <Button label={t('page.seePlus')} onPress={() => navigation.navigate('Plus')} />
    </LockCard>
  );
}

/** Names the first unpractised skill, because the directly preceding one can be locked too. */
export function OrderLock() {
  const { t } = useTranslation(['skills']);
  const navigation = useAppNavigation();
  const requiredSkill = findFirstUnpractisedSkill(useAppSelector(selectSkillProgress));
  if (!requiredSkill) return null;
  const title = t(requiredSkill.titleKey);
  return (
    <LockCard title={t('page.orderLockTitle')} body={t('page.orderLockBody', { title })}>
      <Button
        variant="soft"
        label={t('page.openSkill', { title })}
        onPress={() => navigation.replace('SkillDetail', { skillId: requiredSkill.id })}
      />
    </LockCard>
  );
}
