import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <Text color="textSecondary">{props.message}</Text>
      {props.error !== undefined && <Notice tone="danger" message={props.error} />}
      <Button
        variant={props.isDestructive ? 'danger' : 'primary'}
        label={props.confirmLabel}
        isLoading={props.isLoading}
        onPress={props.onConfirm}
      />
      <Button
        variant="neutral"
        label={props.cancelLabel ?? t('actions.cancel')}
        onPress={props.onClose}
      />
    </Sheet>
  );
}
