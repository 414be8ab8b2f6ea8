import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../../shared/hooks/useServices';
import { usePermission } from '../../../../shared/hooks/usePermission';
import type { ColorName } from '../../../../shared/theme/tokens';
import { PermissionNotice, SwitchRow } from '../../../../shared/ui';

interface LocationSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  tint?: ColorName;
}

/** Asks for the location permission when it is switched on, and says so while that is denied. */
export function LocationSwitch({ isOn, onChange, tint }: LocationSwitchProps) {
  const { t } = useTranslation('diary');
  const { isGranted, requestPermission } = usePermission(useServices().locationProvider);

  async function changeSwitch(isNowOn: boolean) {
    if (isNowOn) await requestPermission();
    onChange(isNowOn);
  }

  return (
    <>
      <SwitchRow
        icon={MapPin}
        tint={tint}
        title={t('location.toggle')}
        isOn={isOn}
        onChange={(isNowOn) => void changeSwitch(isNowOn)}
      />
      {isOn && isGranted === false && <PermissionNotice text={t('location.denied')} />}
    </>
  );
}
