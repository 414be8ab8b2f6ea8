import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Sheet, Text } from '../../../../shared/ui';

interface LicenseRowProps {
  name: string;
  credit: string;
  /** The full licence, which stays in English in every language. */
  text: string;
}

export function LicenseRow({ name, credit, text }: LicenseRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow title={name} subtitle={credit} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={name} onClose={() => setIsOpen(false)}>
        <Text
          variant="caption"
          color="textMuted"
          accessibilityLanguage="en"
          style={{ writingDirection: 'ltr' }}
        >
          {text}
        </Text>
        <Button variant="surface" label={t('actions.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
