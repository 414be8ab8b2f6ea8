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
  /** For a second confirmation: a double tap on the first one then lands on Cancel. */
  isCancelFirst?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet(props: ConfirmSheetProps) {
  const { t } = useTranslation();
  const cancelButton = (
    <Button variant="surface" label={props.cancelLabel ?? t('actions.cancel')} onPress={props.onCancel} />
  );
  return (
    <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onCancel}>
      <Text color="textMuted" className="mb-2 text-center">
        {props.body}
      </Text>
      {props.isCancelFirst && cancelButton}
      <Button variant="danger" label={props.confirmLabel} isBusy={props.isBusy} onPress={props.onConfirm} />
      {!props.isCancelFirst && cancelButton}
    </Sheet>
  );
}
