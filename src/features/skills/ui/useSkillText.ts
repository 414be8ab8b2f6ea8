import { secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import type { ReasonId } from '../../diary/domain/craving';
import type { Skill } from '../domain/skills';

/** With `reasonId`, the first skill's last step is the one for that reason. */
export function useSkillText(skill: Skill, reasonId?: ReasonId) {
  const { t } = useTranslation(['skills']);
  const { id, durationSeconds } = skill;
  const steps = t(skill.stepsKey, { returnObjects: true });
  return {
    title: t(skill.titleKey),
    summary: t(`items.${id}.summary`),
    duration:
      durationSeconds % secondsInMinute === 0
        ? t('minutes', { value: durationSeconds / secondsInMinute })
        : t('seconds', { value: durationSeconds }),
    steps:
      reasonId && id === 'mindful-pause' ? [...steps.slice(0, -1), t(`pauseEndings.${reasonId}`)] : steps,
  };
}
