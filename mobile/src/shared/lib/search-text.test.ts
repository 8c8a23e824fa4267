import { expect, it } from 'vitest';
import { normalizeSearchText } from './search-text';

it.each([
  ['  Coll  d’ORDINO ', "coll d'ordino"],
  ['Níscalos de Añón', 'niscalos de anon'],
  ['Großer Łąka Sø', 'grosser laka so'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
