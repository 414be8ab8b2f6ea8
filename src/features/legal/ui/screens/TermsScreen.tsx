import scroll from '@lobehub/fluent-emoji-3d/assets/1f4dc.webp';
import Clock from 'lucide-react-native/icons/clock';
import Gem from 'lucide-react-native/icons/gem';
import Repeat from 'lucide-react-native/icons/repeat';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { LegalPage } from '../components/LegalPage';
import { LegalSection } from '../components/LegalSection';

export function TermsScreen() {
  const { t } = useTranslation('legal');
  return (
    <LegalPage title={t('terms.title')} image={scroll} summary={t('terms.summary')}>
      <LegalSection textKey="terms.subscription" icon={Repeat} tint="tintViolet" />
      <LegalSection textKey="terms.trial" icon={Clock} tint="tintPeach" />
      <LegalSection textKey="terms.lifetime" icon={Gem} tint="tintBlue" />
      <LegalSection textKey="terms.warranty" icon={Scale} tint="tintYellow" />
    </LegalPage>
  );
}
