import packageImage from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { Button, Card, IconButton, IllustrationTile, Text } from '../../../../shared/ui';
import { selectLoadedMonths } from '../../../diary/application/diarySlice';
import { hasEnoughEntriesForReminder } from '../../application/backupReminder';
import { dismissBackupReminder, selectIsReminderEnabled } from '../../application/backupSlice';

function useIsReminderDue(): boolean {
  const dispatch = useAppDispatch();
  const [hasEnoughEntries, setHasEnoughEntries] = useState(false);
  const isEnabled = useAppSelector(selectIsReminderEnabled);
  // Each diary change replaces the loaded months, which triggers a recount until the threshold is reached.
  const loadedMonths = useAppSelector((state) =>
    isEnabled && !hasEnoughEntries ? selectLoadedMonths(state) : null,
  );

  useEffect(() => {
    if (loadedMonths) {
      void dispatch(hasEnoughEntriesForReminder()).then(
        (hasEnough) => hasEnough && setHasEnoughEntries(true),
      );
    }
  }, [dispatch, loadedMonths]);

  return isEnabled && hasEnoughEntries;
}

export function BackupReminderCard() {
  const { t } = useTranslation('backup');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  if (!useIsReminderDue()) return null;

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        {!isCompact && <IllustrationTile source={packageImage} size={44} tint="accentSurface" />}
        <Text role="heading" weight="semibold" className="flex-1">
          {t('reminder.title')}
        </Text>
        <View className="-mx-2 self-start">
          <IconButton
            variant="plain"
            icon={X}
            label={t('reminder.dismiss')}
            onPress={() => dispatch(dismissBackupReminder())}
          />
        </View>
      </View>
      <Text variant="caption" color="textMuted">
        {t('reminder.body')}
      </Text>
      <Button variant="soft" size="small" label={t('backUp')} onPress={() => navigation.navigate('Backup')} />
    </Card>
  );
}
