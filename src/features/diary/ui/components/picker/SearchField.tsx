import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, TextInput } from '../../../../../shared/ui';

export function SearchField({ text, onChange }: { text: string; onChange: (text: string) => void }) {
  const { t } = useTranslation('diary');
  return (
    <View className="min-h-14 flex-row items-center gap-3 rounded-button border border-control bg-surface pe-1 ps-4">
      <Icon icon={Search} size={20} color="textMuted" />
      <TextInput
        label={t('picker.search')}
        placeholder={t('picker.search')}
        value={text}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
      />
      {text !== '' && (
        <IconButton variant="plain" icon={X} label={t('picker.clear')} onPress={() => onChange('')} />
      )}
    </View>
  );
}
