import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { ConfirmSheet, ContentState, SectionHeader, showToast } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { ResultListProps } from '../model/search-result';
import { useRecentSearches } from '../model/use-recent-searches';
import { Footnote } from './Footnote';
import { ResultRows } from './ResultRows';

export function RecentSearches(listProps: ResultListProps) {
  const { t } = useTranslation('search');
  const { results, clearResults } = useRecentSearches();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function confirmClear() {
    setIsConfirming(false);
    void clearResults();
    showToast(t('clearRecent.success'));
  }

  return (
    <>
      {results.length === 0 ? (
        <ContentState
          icon="map-search-outline"
          title={t('start.title')}
          message={t('start.message')}
        />
      ) : (
        <>
          <SectionHeader
            title={t('sections.recent')}
            action={{ label: t('clearRecent.action'), onPress: openConfirmation }}
          />
          <ResultRows results={results} {...listProps} />
          <Footnote>{t('pasteHint')}</Footnote>
        </>
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('clearRecent.title')}
        message={t('clearRecent.message')}
        confirmLabel={t('clearRecent.confirm')}
        isDestructive
        onConfirm={confirmClear}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
