import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toLocalDate } from '../../../../shared/date/localDate';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { Button, Card, Notice, Tag, Text } from '../../../../shared/ui';
import { selectEntitlement, selectHasRenewingSubscription } from '../../application/plusSlice';
import type { BillingActions } from '../useBillingActions';
import { usePlusStatusText } from '../usePlusStatusText';

export function MembershipCard({ actions }: { actions: BillingActions }) {
  const { t } = useTranslation('plus');
  const { formatDate } = useLocalization();
  const statusText = usePlusStatusText();
  const { tier, inTrial, expiresAt } = useAppSelector(selectEntitlement);
  const isRenewing = useAppSelector(selectHasRenewingSubscription);
  const isLifetime = tier === 'lifetime';

  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading" className="shrink">
          {t('member.title')}
        </Text>
        <Tag tone="plus" label={statusText} />
      </View>
      {/* Outside a trial, Android's `expiresAt` is an estimate, so it is never shown. */}
      {inTrial && expiresAt !== null && (
        <Text>{t('member.trial', { date: formatDate(toLocalDate(new Date(expiresAt)), 'monthDay') })}</Text>
      )}
      <Text color="textMuted">
        {isLifetime ? t('member.lifetime') : t(isRenewing ? 'member.renewing' : 'member.ending')}
      </Text>
      {isLifetime && isRenewing && <Notice text={t('member.cancelSubscription')} />}
      {(!isLifetime || isRenewing) && (
        <Button
          variant="soft"
          size="small"
          className="mt-1"
          label={t('manage')}
          isBusy={actions.runningAction === 'manage'}
          onPress={actions.manage}
        />
      )}
    </Card>
  );
}
