import stethoscope from '@lobehub/fluent-emoji-3d/assets/1fa7a.webp';
import Heart from 'lucide-react-native/icons/heart';
import Scale from 'lucide-react-native/icons/scale';
import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';
import { LegalPage } from '../components/LegalPage';
import { LegalSection } from '../components/LegalSection';

export function DisclaimerScreen() {
  const { t } = useTranslation('legal');
  return (
    <LegalPage title={t('disclaimer.title')} image={stethoscope} summary={t('disclaimer.summary')}>
      <LegalSection textKey="disclaimer.estimates" icon={Scale} tint="tintYellow" />
      <LegalSection textKey="disclaimer.insulin" icon={Syringe} tint="tintBlue" />
      <LegalSection textKey="disclaimer.stress" icon={Heart} tint="tintPink" />
    </LegalPage>
  );
}
