import { useAccount } from '@pinecap/mobile/entities/account';
import { useIsOnline } from '@pinecap/mobile/shared/api';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { Button, ConfirmSheet, ContentState, Notice } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { useCreateRecoveryCode } from '../api/recovery.mutations';
import { NewRecoveryCode } from './NewRecoveryCode';

export function RecoveryCodeSetup({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const { hasRecoveryCode } = useAccount();
  const isOnline = useIsOnline();
  const { mutate: createCode, data: newCode, isPending, error } = useCreateRecoveryCode();
  const [isConfirming, setIsConfirming] = useState(false);

  function replaceCode() {
    setIsConfirming(false);
    createCode();
  }

  if (newCode) return <NewRecoveryCode code={newCode} onDone={onDone} />;
  return (
    <>
      <ContentState
        icon="key-outline"
        title={t(hasRecoveryCode ? 'recoveryCode.presentHeading' : 'recoveryCode.heading')}
        message={t(
          hasRecoveryCode ? 'recoveryCode.presentExplanation' : 'recoveryCode.explanation',
        )}
      />
      {error && (
        <Notice
          tone="danger"
          title={getErrorMessage(error)}
          message={hasRecoveryCode ? t('recoveryCode.replaceFailed') : undefined}
        />
      )}
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" title={t('common:needsInternet')} />
      )}
      <Button
        label={t(hasRecoveryCode ? 'recoveryCode.replace' : 'recoveryCode.create')}
        isDisabled={!isOnline}
        isLoading={isPending}
        onPress={hasRecoveryCode ? () => setIsConfirming(true) : createCode}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('recoveryCode.replaceTitle')}
        message={t('recoveryCode.replaceMessage')}
        confirmLabel={t('recoveryCode.replaceConfirm')}
        onConfirm={replaceCode}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
