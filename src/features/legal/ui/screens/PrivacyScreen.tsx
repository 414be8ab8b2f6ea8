import lock from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import Archive from 'lucide-react-native/icons/archive';
import Gem from 'lucide-react-native/icons/gem';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { LegalPage } from '../components/LegalPage';
import { LegalSection } from '../components/LegalSection';

export function PrivacyScreen() {
  const { t } = useTranslation('legal');
  return (
    <LegalPage title={t('privacy.title')} image={lock} summary={t('privacy.summary')}>
      <LegalSection textKey="privacy.storage" icon={Smartphone} tint="tintGreen" />
      <LegalSection textKey="privacy.photos" icon={MapPin} tint="tintPink" />
      <LegalSection textKey="privacy.purchases" icon={Gem} tint="tintViolet" />
      <LegalSection textKey="privacy.control" icon={Archive} tint="tintBlue" />
    </LegalPage>
  );
}
