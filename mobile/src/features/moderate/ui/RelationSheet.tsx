import type { PublicProfile } from '@pinecap/contracts/friends';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { ConfirmSheet, showToast } from '@pinecap/mobile/shared/ui';
import { type RelationChange, useChangeRelation } from '../model/use-change-relation';

interface RelationSheetProps {
  change: RelationChange;
  account: PublicProfile;
  onDone: () => void;
  onClose: () => void;
}

/** Confirms and sends the removal, blocking or unblocking of `account`. */
export function RelationSheet({
  change,
  account: { id, name },
  onDone,
  onClose,
}: RelationSheetProps) {
  const { t } = useTranslation('friends');
  const mutation = useChangeRelation(change, id, () => {
    showToast(t(`${change}.done`, { name }));
    onDone();
  });
  return (
    <ConfirmSheet
      isOpen
      isDestructive={change !== 'unblock'}
      title={t(`${change}.title`, { name })}
      message={t(`${change}.message`, { name })}
      confirmLabel={t(`${change}.confirm`, { name })}
      isLoading={mutation.isPending}
      error={mutation.isError ? getErrorMessage(mutation.error) : undefined}
      onConfirm={mutation.mutate}
      onClose={onClose}
    />
  );
}
