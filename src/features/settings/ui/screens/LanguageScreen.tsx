import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../../shared/hooks/storeHooks';
import { Screen } from '../../../../shared/ui';
import { LanguageOptions } from '../../../../shared/ui/LanguageOptions';
import { updateSettings } from '../../../preferences/application/preferencesSlice';

export function LanguageScreen() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  return (
    <Screen title={t('language')}>
      <LanguageOptions layout="list" onSelect={(language) => dispatch(updateSettings({ language }))} />
    </Screen>
  );
}
