import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks before a screen with unsaved input is left. After a save, leave the screen from an effect,
 * once `hasUnsavedInput` has rendered as false.
 */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
