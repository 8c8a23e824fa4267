import { useEffect, useState } from 'react';

/**
 * Calls `load` once per mount and returns undefined until it resolves. A rejection is thrown to
 * the nearest error boundary.
 */
export function useLoadedValue<Value>(load: () => Promise<Value>): Value | undefined {
  const [initialLoad] = useState(() => load);
  const [result, setResult] = useState<{ value?: Value; error?: Error }>({});
  useEffect(() => {
    initialLoad().then(
      (value) => setResult({ value }),
      (error: Error) => setResult({ error }),
    );
  }, [initialLoad]);
  if (result.error) throw result.error;
  return result.value;
}
