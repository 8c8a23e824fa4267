import type { PublicProfile } from '@pinecap/contracts/friends';
import { useBlockedAccounts } from '@pinecap/mobile/entities/friend';
import { RelationSheet } from '@pinecap/mobile/features/moderate';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { PagedList } from '@pinecap/mobile/shared/paging';
import { Avatar, ContentState, Row, Screen, Text } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';

export function BlockedAccountsScreen() {
  const { t } = useTranslation('friends');
  const query = useBlockedAccounts();
  const [selectedAccount, setSelectedAccount] = useState<PublicProfile | null>(null);
  const closeSheet = () => setSelectedAccount(null);
  return (
    <Screen title={t('blocked.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(account) => (
          <Row
            leading={<Avatar name={account.name} />}
            title={account.name}
            trailing={
              <Text variant="bodySmallStrong" color="accent">
                {t('unblock.action')}
              </Text>
            }
            onPress={() => setSelectedAccount(account)}
          />
        )}
        emptyState={
          <ContentState
            icon="cancel"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
      {selectedAccount && (
        <RelationSheet
          change="unblock"
          account={selectedAccount}
          onDone={closeSheet}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
