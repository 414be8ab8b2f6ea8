import { useTranslation } from 'react-i18next';
import type badgeTexts from '../../../shared/i18n/locales/en/badges.json';
import type { Badge, Criterion } from '../domain/badges';

export function useBadgeText(badge: Badge): { name: string; criterionText: string } {
  const { t } = useTranslation('badges');

  function getCriterionText(criterion: Criterion): string {
    switch (criterion.type) {
      case 'streak':
        return criterion.dayCount === 1
          ? t('criteria.firstCheckIn')
          : t('criteria.streak', { count: criterion.dayCount });
      case 'resolvedCravings':
        return criterion.count === 1
          ? t('criteria.firstCraving')
          : t('criteria.resolvedCravings', { count: criterion.count });
      case 'skill':
        return t('criteria.skill', { order: criterion.order });
      case 'outcome':
        return t(`criteria.${criterion.outcome}`);
      default:
        return t(`criteria.${criterion.type}`);
    }
  }

  return {
    name: t(`names.${badge.id as keyof typeof badgeTexts.names}`),
    criterionText: getCriterionText(badge.criterion),
  };
}
