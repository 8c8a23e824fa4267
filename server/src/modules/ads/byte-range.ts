/**
 * Returns the inclusive bounds that a `Range` header selects in `size` bytes. Returns undefined
 * for anything but one satisfiable range, and HTTP allows a server to ignore such a header.
 */
export function parseByteRange(header: string | undefined, size: number) {
  const [, firstText, lastText] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if (!firstText && !lastText) return undefined;
  const isSuffix = !firstText;
  const first = isSuffix ? Math.max(0, size - Number(lastText)) : Number(firstText);
  const last = isSuffix || !lastText ? size - 1 : Math.min(size - 1, Number(lastText));
  return first <= last ? { first, last } : undefined;
}
