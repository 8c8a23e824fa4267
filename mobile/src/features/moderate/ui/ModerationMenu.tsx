import type { PublicProfile } from '@pinecap/contracts/friends';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { IconButton, Row, Sheet } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import type { ReportedContent } from '../model/use-report-content';
import { RelationSheet } from './RelationSheet';
import { ReportSheet } from './ReportSheet';

interface ModerationMenuProps {
  account: PublicProfile;
  /** With `content` the menu offers Report. Without it, the menu offers Remove friend. */
  content?: ReportedContent;
}

/** The header menu of another account's page, find or spot. Each action leaves the screen. */
export function ModerationMenu({ account, content }: ModerationMenuProps) {
  const { t } = useTranslation(['friends', 'finds']);
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<'menu' | 'report' | 'remove' | 'block' | null>(null);
  const closeSheet = () => setSheet(null);

  function leaveScreen() {
    closeSheet();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('options')} onPress={() => setSheet('menu')} />
      <Sheet isOpen={sheet === 'menu'} title={t('options')} onClose={closeSheet}>
        {content ? (
          <Row
            icon="flag-outline"
            title={t(`finds:report.${content.contentType}`)}
            subtitle={t('finds:report.hint')}
            onPress={() => setSheet('report')}
          />
        ) : (
          <Row
            icon="account-minus-outline"
            title={t('remove.action')}
            subtitle={t('remove.hint')}
            onPress={() => setSheet('remove')}
          />
        )}
        <Row
          icon="cancel"
          title={t('block.action', { name: account.name })}
          subtitle={t('block.hint')}
          onPress={() => setSheet('block')}
        />
      </Sheet>
      {sheet === 'report' && content && (
        <ReportSheet
          content={content}
          ownerName={account.name}
          onDone={leaveScreen}
          onClose={closeSheet}
        />
      )}
      {(sheet === 'remove' || sheet === 'block') && (
        <RelationSheet change={sheet} account={account} onDone={leaveScreen} onClose={closeSheet} />
      )}
    </>
  );
}
