import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../hooks/useServices';
import { Button } from './Button';
import { Notice } from './Notice';

/** Explains a denied permission below its row, and links to the system settings. */
export function PermissionNotice({ text }: { text: string }) {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <View className="pb-3">
      <Notice text={text}>
        <Button
          size="small"
          variant="surface"
          label={t('actions.openSettings')}
          onPress={() => void system.openSettings()}
        />
      </Notice>
    </View>
  );
}
