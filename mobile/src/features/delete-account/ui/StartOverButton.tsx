import { useAccount } from '@pinecap/mobile/entities/account';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { Button, ConfirmSheet } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { useEraseLocalData } from '../model/use-erase-local-data';

export function StartOverButton() {
  const { t } = useTranslation('account', { keyPrefix: 'signedOut' });
  const { name } = useAccount();
  const eraseLocalData = useEraseLocalData();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="neutral" label={t('startOver')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('eraseTitle', { name })}
        message={t('eraseMessage')}
        confirmLabel={t('erase')}
        onConfirm={eraseLocalData}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
