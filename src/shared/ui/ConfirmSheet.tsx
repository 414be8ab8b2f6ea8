import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet(props: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onCancel}>
      <Text color="textMuted" className="mb-2 text-center">
        {props.body}
      </Text>
      <Button variant="danger" label={props.confirmLabel} isBusy={props.isBusy} onPress={props.onConfirm} />
      <Button variant="surface" label={props.cancelLabel ?? t('actions.cancel')} onPress={props.onCancel} />
    </Sheet>
  );
}
