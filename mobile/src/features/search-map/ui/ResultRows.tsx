import { getResultKey, type ResultListProps, type SearchResult } from '../model/search-result';
import { ResultRow } from './ResultRow';

export function ResultRows({
  results,
  ...listProps
}: ResultListProps & { results: SearchResult[] }) {
  return results.map((result) => (
    <ResultRow key={getResultKey(result)} result={result} {...listProps} />
  ));
}
