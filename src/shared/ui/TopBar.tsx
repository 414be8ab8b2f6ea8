import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TopBarProps {
  /** A string, or an element such as a step indicator. */
  title?: ReactNode;
  exitKind?: 'back' | 'close';
  /** One icon button at the end. */
  action?: ReactNode;
  variant?: 'surface' | 'onDark';
}

export function TopBar({ title, exitKind = 'back', action, variant = 'surface' }: TopBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-row items-center gap-2 px-5 pb-2" style={{ paddingTop: insets.top + 8 }}>
      <IconButton
        label={t(`actions.${exitKind}`)}
        icon={exitKind === 'back' ? ArrowLeft : X}
        isDirectional
        variant={variant}
        onPress={() => navigation.goBack()}
      />
      <View className={typeof title === 'string' ? 'shrink grow' : 'flex-1'}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant="navigation"
            color={variant === 'surface' ? 'text' : 'onDark'}
            className="text-center"
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {/* The spacer centres the title, and yields its width to a long one. */}
      {action ?? <View className="w-11 shrink-[100000]" />}
    </View>
  );
}
