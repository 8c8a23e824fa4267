import { parseMgrs, parseUtm } from './notations/grid-reference';
import { parseHemispherePrefixes, parseHemisphereSuffixes } from './notations/hemisphere-pair';
import { parseLabelledPair } from './notations/labelled-pair';
import {
  parseDecimalPair,
  parseEmbeddedDecimalPair,
  parseGeometryPoint,
  parseShortDecimalPair,
  parseSignedMarkedPair,
} from './notations/signed-pair';
import { type NotationParser, type ParseResult, runParsers } from './parse-result';

/** Notations that state the axes come before those that rely on the order of the numbers. */
const NOTATION_PARSERS: NotationParser[] = [
  parseLabelledPair,
  parseHemisphereSuffixes,
  parseHemispherePrefixes,
  parseUtm,
  parseMgrs,
  parseGeometryPoint,
  parseSignedMarkedPair,
  parseDecimalPair,
  parseEmbeddedDecimalPair,
  parseShortDecimalPair,
];

/** Parses normalized text that contains no link. */
export function parseText(text: string): ParseResult | undefined {
  return runParsers(NOTATION_PARSERS, text);
}
