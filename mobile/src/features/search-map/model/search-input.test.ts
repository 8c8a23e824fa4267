import { expect, test } from 'vitest';
import { classifySearchInput, isPaste } from './search-input';

test.each([
  ['Soria', 'name'],
  ['42001', 'name'],
  ['42.1', 'incomplete'],
  ['42.1, -', 'incomplete'],
  ['42.1, -3', 'point'],
  ['92.1, -3', 'out_of_range'],
  ['https://maps.app.goo.gl/x7Yz', 'shortened_link'],
  ['https://www.openstreetmap.org/node/1', 'link_without_point'],
])('classifies %j as %s', (text, expectedType) => {
  expect(classifySearchInput(text, 'ES').type).toBe(expectedType);
});

test('the letter O is west on a Spanish phone', () => {
  expect(classifySearchInput('47.5° N, 11.5° O', 'ES')).toEqual({
    type: 'point',
    point: { lat: 47.5, lon: -11.5 },
  });
});

test('the letter O is east or west on a German phone', () => {
  expect(classifySearchInput('47.5° N, 11.5° O', 'DE')).toEqual({
    type: 'east_or_west',
    east: { lat: 47.5, lon: 11.5 },
    west: { lat: 47.5, lon: -11.5 },
  });
});

test.each([
  ['into an empty field', '', '0, 0'],
  ['over a longer selection', 'Pineda de Mar, Spain', '42.1, -3.5'],
  ['over a selection of the same length', '41.7, -2.4', '42.1, -3.5'],
])('detects a paste %s', (_description, previousText, nextText) => {
  expect(isPaste(previousText, nextText)).toBe(true);
});

test.each([
  ['typing at the end', '42.1, -', '42.1, -3'],
  ['typing at the start', '2.1, -3.5', '42.1, -3.5'],
  ['deleting a selection', '42.1, -3.56789', '42.1, -3'],
])('%s is not a paste', (_description, previousText, nextText) => {
  expect(isPaste(previousText, nextText)).toBe(false);
});
