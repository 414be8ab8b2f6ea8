import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { Option, RadioMark, Screen, Text } from '../../../../shared/ui';
import { selectSettings, updateSettings } from '../../../preferences/application/preferencesSlice';
import { THEMES } from '../../../preferences/domain/settings';
import { ThemePreview } from '../components/ThemePreview';

export function ThemeScreen() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const activeTheme = useAppSelector((state) => selectSettings(state).theme);
  return (
    <Screen title={t('theme')}>
      <View role="radiogroup" className="gap-3">
        {THEMES.map((theme) => (
          <Option
            key={theme}
            label={t(`themes.${theme}`)}
            isSelected={theme === activeTheme}
            onSelect={() => dispatch(updateSettings({ theme }))}
            className="flex-row items-center gap-4 rounded-card p-4"
          >
            {!isCompact && <ThemePreview colorSchemes={theme === 'system' ? ['light', 'dark'] : [theme]} />}
            <Text weight="medium" className="flex-1">
              {t(`themes.${theme}`)}
            </Text>
            <RadioMark isSelected={theme === activeTheme} />
          </Option>
        ))}
      </View>
    </Screen>
  );
}
