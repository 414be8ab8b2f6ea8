import books from '@lobehub/fluent-emoji-3d/assets/1f4da.webp';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../../shared/ui';
import credits from '../../data/credits.json';
import { CreditRow } from '../components/CreditRow';
import { LegalPage } from '../components/LegalPage';
import { LegalSection } from '../components/LegalSection';
import { LicenseRow } from '../components/LicenseRow';

export function LicensesScreen() {
  const { t } = useTranslation('legal');
  return (
    <LegalPage title={t('licenses.shortTitle')} image={books} summary={t('licenses.summary')}>
      <ListGroup title={t('licenses.foodData')}>
        {credits.foodData.map(({ name, credit }) => (
          <CreditRow key={name} name={name} credit={credit} />
        ))}
      </ListGroup>
      <LegalSection textKey="licenses.model" icon={Sparkles} tint="tintViolet" />
      {(['artwork', 'software'] as const).map((group) => (
        <ListGroup key={group} title={t(`licenses.${group}`)}>
          {credits[group].map((license) => (
            <LicenseRow key={license.name} {...license} />
          ))}
        </ListGroup>
      ))}
    </LegalPage>
  );
}
