import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { ListGroup, ListRow, Screen } from '../../../../shared/ui';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'catalog', 'plus']);
  const navigation = useAppNavigation();
  return (
    <Screen title={t('title')}>
      <ListGroup>
        <ListRow title={t('plus:title')} onPress={() => navigation.navigate('Plus')} />
        <ListRow title={t('catalog:title')} onPress={() => navigation.navigate('CustomFoods')} />
        <ListRow title={t('backup')} onPress={() => navigation.navigate('Backup')} />
      </ListGroup>
    </Screen>
  );
}
