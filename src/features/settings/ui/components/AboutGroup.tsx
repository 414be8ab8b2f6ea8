import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { useServices } from '../../../../shared/hooks/useServices';
import { ListGroup, ListRow } from '../../../../shared/ui';

const LEGAL_PAGES = [
  { route: 'Disclaimer', titleKey: 'legal:disclaimer.title', icon: Heart, tint: 'tintPink' },
  { route: 'Privacy', titleKey: 'legal:privacy.title', icon: ShieldCheck, tint: 'tintGreen' },
  { route: 'Terms', titleKey: 'legal:terms.title', icon: FileText, tint: 'tintPeach' },
  { route: 'Licenses', titleKey: 'legal:licenses.title', icon: BookOpen, tint: 'tintViolet' },
] as const;

export function AboutGroup() {
  const { t } = useTranslation(['settings', 'legal']);
  const navigation = useAppNavigation();
  const { system } = useServices();
  return (
    <ListGroup title={t('groups.about')}>
      {LEGAL_PAGES.map(({ route, titleKey, icon, tint }) => (
        <ListRow
          key={route}
          icon={icon}
          tint={tint}
          title={t(titleKey)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
      <ListRow icon={Info} tint="surfaceInset" title={t('version')} value={system.appVersion} />
    </ListGroup>
  );
}
