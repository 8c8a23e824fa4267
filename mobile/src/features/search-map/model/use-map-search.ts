import type { MapTarget } from '@pinecap/mobile/shared/navigation';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useRef, useState } from 'react';
import { classifySearchInput, isPaste } from './search-input';
import { createMapTarget, type SearchResult } from './search-result';
import { useRecentSearches } from './use-recent-searches';

/** Holds the search text. Coordinates call `showTarget` on a paste or Enter, never mid-typing. */
export function useMapSearch(showTarget: (target: MapTarget) => void) {
  const { system } = useServices();
  const { addResult } = useRecentSearches();
  const [regionCode] = useState(() => system.getLocale().regionCode);
  const [text, setText] = useState('');
  // Several key presses can arrive before a render, and together they would look like a paste.
  const latestTextRef = useRef('');

  function selectResult(result: SearchResult): void {
    void addResult(result);
    showTarget(createMapTarget(result));
  }

  function submitText(): void {
    const input = classifySearchInput(latestTextRef.current, regionCode);
    if (input.type === 'point') selectResult(input);
  }

  function changeText(nextText: string): void {
    const wasPasted = isPaste(latestTextRef.current, nextText);
    latestTextRef.current = nextText;
    setText(nextText);
    if (wasPasted) submitText();
  }

  const input = classifySearchInput(text, regionCode);
  return { text, input, changeText, submitText, selectResult };
}
