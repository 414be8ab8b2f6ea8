import wavingHand from '@lobehub/fluent-emoji-3d/assets/1f44b.webp';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../../shared/hooks/storeHooks';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { LanguageOptions } from '../../../../shared/ui/LanguageOptions';
import { updateSettings } from '../../../preferences/application/preferencesSlice';
import { StepLayout } from './StepLayout';

export function LanguageStep() {
  const { t } = useTranslation('onboarding');
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  return (
    <StepLayout image={wavingHand} title={t('language.title')} body={t('language.body')}>
      <LanguageOptions
        layout={isCompact ? 'list' : 'grid'}
        onSelect={(language) => dispatch(updateSettings({ language }))}
      />
    </StepLayout>
  );
}
