import { type Point, pointSchema } from '@pinecap/contracts/common';

export type ParseResult =
  { status: 'valid'; point: Point } | { status: 'out_of_range' } | { status: 'not_coordinates' };

/** Returns undefined when `text` is not in its notation, so that the next parser is tried. */
export type NotationParser = (text: string) => ParseResult | undefined;

export const NOT_COORDINATES: ParseResult = { status: 'not_coordinates' };

/** Two readings this close are one point written with different precision. */
const SAME_POINT_DEGREES = 0.001;

export function createResult(lat: number, lon: number): ParseResult {
  // Adding 0 turns -0 into 0.
  const { data: point } = pointSchema.safeParse({ lat: lat + 0, lon: lon + 0 });
  return point ? { status: 'valid', point } : { status: 'out_of_range' };
}

export function runParsers<Input>(
  parsers: ((input: Input) => ParseResult | undefined)[],
  input: Input,
): ParseResult | undefined {
  for (const parse of parsers) {
    const result = parse(input);
    if (result) return result;
  }
  return undefined;
}

/** Returns the result that all of `results` agree on. Text with two points names neither. */
export function mergeResults(results: (ParseResult | undefined)[]): ParseResult | undefined {
  const [first, ...others] = results.filter((result) => result !== undefined);
  if (!first) return undefined;
  return others.every((other) => isSameResult(first, other)) ? first : NOT_COORDINATES;
}

function isSameResult(left: ParseResult, right: ParseResult): boolean {
  if (left.status !== 'valid' || right.status !== 'valid') return left.status === right.status;
  return (
    Math.abs(left.point.lat - right.point.lat) < SAME_POINT_DEGREES &&
    Math.abs(left.point.lon - right.point.lon) < SAME_POINT_DEGREES
  );
}
