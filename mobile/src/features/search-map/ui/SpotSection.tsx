import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { SectionHeader, TextButton } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import type { ResultListProps, SearchableSpot } from '../model/search-result';
import { ResultRows } from './ResultRows';

/** Few enough that a short query still shows places without scrolling far. */
const INITIAL_ROW_COUNT = 4;
const ADDED_ROW_COUNT = 20;

interface SpotSectionProps extends ResultListProps {
  title: string;
  spots: SearchableSpot[];
}

export function SpotSection({ title, spots, ...listProps }: SpotSectionProps) {
  const { t } = useTranslation('search');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (spots.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ResultRows
        results={spots.slice(0, rowCount).map((spot) => ({ type: 'spot', spot }))}
        {...listProps}
      />
      {spots.length > rowCount && (
        <TextButton label={t('showMore')} onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)} />
      )}
    </>
  );
}
