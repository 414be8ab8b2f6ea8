import { View } from 'react-native';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../i18n/languages';
import { useLocalization } from '../i18n/LocalizationProvider';
import { getFontStyle } from '../theme/fonts';
import { Option } from './Option';
import { RadioMark } from './RadioMark';
import { Text } from './Text';

const LAYOUTS = {
  list: { groupClass: 'gap-2', optionClass: 'min-h-14 justify-between px-4' },
  grid: { groupClass: 'flex-row flex-wrap gap-2', optionClass: 'grow basis-2/5 justify-center px-2' },
};

interface LanguageOptionsProps {
  layout: keyof typeof LAYOUTS;
  onSelect: (language: Language) => void;
}

/** Every language in its own name, with the active one selected. */
export function LanguageOptions({ layout, onSelect }: LanguageOptionsProps) {
  const { language: activeLanguage } = useLocalization();
  const { groupClass, optionClass } = LAYOUTS[layout];
  return (
    <View role="radiogroup" className={groupClass}>
      {LANGUAGES.map((language) => (
        <Option
          key={language}
          label={LANGUAGE_NAMES[language]}
          isSelected={language === activeLanguage}
          onSelect={() => onSelect(language)}
          className={`flex-row items-center gap-3 rounded-chip py-2 ${optionClass}`}
        >
          <Text
            className={layout === 'grid' ? 'shrink text-center' : 'shrink'}
            style={getFontStyle(language, 'medium')}
          >
            {LANGUAGE_NAMES[language]}
          </Text>
          {layout === 'list' && <RadioMark isSelected={language === activeLanguage} />}
        </Option>
      ))}
    </View>
  );
}
