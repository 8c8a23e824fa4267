import type { Point } from '@pinecap/contracts/common';
import type { Place } from '@pinecap/contracts/places';
import { useIsOnline } from '@pinecap/mobile/shared/api';
import { useServices } from '@pinecap/mobile/shared/platform';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

export type PlaceSearch =
  | { status: 'loading' | 'offline' | 'empty' }
  | { status: 'failed'; error: Error; retry: () => void }
  | { status: 'found'; places: Place[]; isOutdated: boolean };

const DEBOUNCE_DELAY_MS = 150;
const SLOW_RESPONSE_MS = 700;

/** Keeps the last results while the next ones load, and marks them outdated if that is slow. */
export function usePlaceSearch(query: string, center: Point): PlaceSearch {
  const { geocoder } = useServices();
  const isOnline = useIsOnline();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: ['places', debouncedQuery, center],
    queryFn: ({ signal }) => geocoder.searchPlaces(debouncedQuery, center, signal),
    placeholderData: keepPreviousData,
  });
  const isCurrent = data !== undefined && !isPlaceholderData && debouncedQuery === query;
  const isOutdated = useDebouncedValue(query, SLOW_RESPONSE_MS) === query && !isCurrent;

  if (!isCurrent && !isOnline) return { status: 'offline' };
  if (!isCurrent && error) return { status: 'failed', error, retry: () => void refetch() };
  if (data === undefined) return { status: 'loading' };
  if (data.length > 0) return { status: 'found', places: data, isOutdated };
  return { status: isOutdated ? 'loading' : 'empty' };
}

function useDebouncedValue(value: string, delayMs: number): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
