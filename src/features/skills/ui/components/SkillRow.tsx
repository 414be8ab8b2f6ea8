import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useHasNarrowColumns } from '../../../../shared/hooks/useHasNarrowColumns';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { ActionCard, Chevron, Icon, Tag } from '../../../../shared/ui';
import { selectPractisedCount, selectSkillStatus } from '../../application/skillSelectors';
import type { Skill } from '../../domain/skills';
import { SKILL_PICTURES } from '../skillPictures';
import { useSkillText } from '../useSkillText';

export function SkillRow({ skill, onPress }: { skill: Skill; onPress: () => void }) {
  const { t } = useTranslation(['skills', 'common']);
  const { joinDetails } = useLocalization();
  const isCompact = useIsCompact();
  const hasNarrowColumns = useHasNarrowColumns();
  const { title, duration } = useSkillText(skill);
  const status = useAppSelector((state) => selectSkillStatus(state, skill));
  const count = useAppSelector((state) => selectPractisedCount(state, skill));
  const numberedTitle = t('numberedTitle', { order: skill.order, title });

  const practisedRow = {
    details: [t('practisedCount', { count })],
    accessory: <Icon icon={CircleCheck} color="accent" />,
  };
  const { details, accessory } = {
    available: { details: [t('upNext'), duration], accessory: <Chevron /> },
    practised: practisedRow,
    readOnly: practisedRow,
    orderLocked: {
      details: [t('locked'), duration],
      accessory: <Icon icon={Lock} size={18} color="textMuted" />,
    },
    // In a narrow row, the tag would leave too little width for the title.
    plusLocked: hasNarrowColumns
      ? { details: [t('common:plus'), duration], accessory: <Icon icon={Lock} size={18} color="plus" /> }
      : { details: [duration], accessory: <Tag tone="plus" icon={Lock} label={t('common:plus')} /> },
  }[status];
  const spokenDetails = status === 'plusLocked' ? [t('needsPlus'), duration] : details;

  return (
    <ActionCard
      image={SKILL_PICTURES[skill.id].image}
      tint={status === 'orderLocked' || status === 'plusLocked' ? undefined : SKILL_PICTURES[skill.id].tint}
      title={numberedTitle}
      subtitle={joinDetails(details)}
      label={[numberedTitle, ...spokenDetails].join(', ')}
      // With large text the title needs the full width, and the subtitle states the status.
      accessory={!isCompact && accessory}
      variant={status === 'available' ? 'highlighted' : 'raised'}
      onPress={onPress}
    />
  );
}
