import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { useBottomPadding } from '../../../../shared/hooks/useBottomPadding';
import { useTheme } from '../../../../shared/theme/ThemeProvider';
import { IconButton } from '../../../../shared/ui';
import { PlusContent } from '../components/PlusContent';
import { PlusHeader } from '../components/PlusHeader';
import { PlusLinks } from '../components/PlusLinks';
import { useBillingActions } from '../useBillingActions';

export function PlusScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [headerTopColor] = useTheme().gradients.plusHeader;
  const actions = useBillingActions();

  return (
    <View className="flex-1 bg-background">
      <View style={{ height: insets.top, backgroundColor: headerTopColor }} />
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomPadding }}>
        <View>
          <PlusHeader />
          <View className="absolute start-5 top-2">
            <IconButton
              variant="onHeader"
              icon={X}
              label={t('actions.close')}
              onPress={() => navigation.goBack()}
            />
          </View>
        </View>
        <View className="grow gap-3 px-5 pt-4">
          <PlusContent actions={actions} />
          <PlusLinks actions={actions} />
        </View>
      </ScrollView>
    </View>
  );
}
