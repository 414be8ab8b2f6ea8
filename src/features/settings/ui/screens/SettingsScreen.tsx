import gem from '@lobehub/fluent-emoji-3d/assets/1f48e.webp';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { LANGUAGE_NAMES } from '../../../../shared/i18n/languages';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { ActionCard, ListGroup, ListRow, Screen, SwitchRow } from '../../../../shared/ui';
import { LocationSwitch } from '../../../diary/ui/components/LocationSwitch';
import { usePlusStatusText } from '../../../plus/ui/usePlusStatusText';
import { selectSettings, updateSettings } from '../../../preferences/application/preferencesSlice';
import { ReminderRows } from '../../../reminders/ui/components/ReminderRows';
import { AboutGroup } from '../components/AboutGroup';
import { BackupRow } from '../components/BackupRow';
import { DeleteAllDataRow } from '../components/DeleteAllDataRow';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'catalog', 'plus']);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { language } = useLocalization();
  const settings = useAppSelector(selectSettings);
  const plusStatusText = usePlusStatusText();

  return (
    <Screen title={t('title')}>
      <ActionCard
        image={gem}
        tint="plusSurface"
        title={t('plus:title')}
        subtitle={plusStatusText}
        onPress={() => navigation.navigate('Plus')}
      />
      <ListGroup title={t('groups.app')}>
        <ListRow
          icon={Languages}
          tint="tintBlue"
          title={t('language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          icon={Palette}
          tint="tintViolet"
          title={t('theme')}
          value={t(`themes.${settings.theme}`)}
          onPress={() => navigation.navigate('Theme')}
        />
        <ReminderRows />
      </ListGroup>
      <ListGroup title={t('groups.diary')}>
        <SwitchRow
          icon={EyeOff}
          tint="tintGreen"
          title={t('hideNumbers')}
          subtitle={t('hideNumbersHint')}
          isOn={settings.areNumbersHidden}
          onChange={(areNumbersHidden) => dispatch(updateSettings({ areNumbersHidden }))}
        />
        <LocationSwitch
          tint="tintPink"
          isOn={settings.locationEnabled}
          onChange={(locationEnabled) => dispatch(updateSettings({ locationEnabled }))}
        />
        <ListRow
          icon={Utensils}
          tint="tintPeach"
          title={t('catalog:title')}
          onPress={() => navigation.navigate('CustomFoods')}
        />
      </ListGroup>
      <ListGroup title={t('groups.data')}>
        <BackupRow />
        <ListRow
          icon={ChartPie}
          tint="tintYellow"
          title={t('summary.title')}
          onPress={() => navigation.navigate('DataSummary')}
        />
        <DeleteAllDataRow />
      </ListGroup>
      <AboutGroup />
    </Screen>
  );
}
