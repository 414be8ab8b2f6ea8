import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { ActionCard, Button } from '../../../../shared/ui';
import type { Skill } from '../../../skills/domain/skills';
import { FeatureCard } from '../../../skills/ui/components/FeatureCard';
import { SKILL_PICTURES } from '../../../skills/ui/skillPictures';
import { useSkillText } from '../../../skills/ui/useSkillText';

interface SuggestedSkillProps {
  skill: Skill;
  isFeatured: boolean;
  onStart: () => void;
}

export function SuggestedSkill({ skill, isFeatured, onStart }: SuggestedSkillProps) {
  const { t } = useTranslation('skills');
  const isCompact = useIsCompact();
  const { title, summary, duration } = useSkillText(skill);
  const { image, tint } = SKILL_PICTURES[skill.id];
  if (!isFeatured) {
    return (
      <ActionCard
        image={image}
        tint={tint}
        title={title}
        subtitle={duration}
        // With large text the title needs the chevron's width.
        accessory={isCompact ? false : undefined}
        onPress={onStart}
      />
    );
  }
  return (
    <FeatureCard image={image} title={title} summary={summary} duration={duration}>
      <Button icon={Play} label={t('start')} onPress={onStart} />
    </FeatureCard>
  );
}
