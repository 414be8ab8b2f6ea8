import Award from 'lucide-react-native/icons/award';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import Heart from 'lucide-react-native/icons/heart';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { ListGroup, ListRow } from '../../../../shared/ui';
import type { BackupSummary } from '../../application/exportBackup';
import { countRecords } from '../../domain/backupFormat';

export function BackupContents({ summary: { manifest, profile } }: { summary: BackupSummary }) {
  const { t } = useTranslation('backup');
  const { formatNumber } = useLocalization();
  const { entryCount, cravingCount } = countRecords(manifest);
  const rows = [
    { name: 'entries', icon: Camera, tint: 'accentSurface', count: entryCount },
    { name: 'cravings', icon: Heart, tint: 'cravingSurface', count: cravingCount },
    {
      name: 'checkIns',
      icon: CalendarCheck,
      tint: 'accentSurface',
      count: Object.keys(profile.checkIns).length,
    },
    { name: 'badges', icon: Award, tint: 'plusSurface', count: Object.keys(profile.earnedBadges).length },
    { name: 'customFoods', icon: Utensils, tint: 'surfaceInset', count: profile.customFoods.length },
  ] as const;
  return (
    <ListGroup>
      {rows.map(({ name, icon, tint, count }) => (
        <ListRow
          key={name}
          icon={icon}
          tint={tint}
          title={t(`contents.${name}`)}
          value={formatNumber(count)}
        />
      ))}
    </ListGroup>
  );
}
