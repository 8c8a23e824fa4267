import { normalizeSymbols } from './normalize-symbols';

export interface Link {
  /** The scheme, host and path, percent-decoded. */
  address: string;
  fragment: string;
  /** The parameters of the query and the fragment, with lowercase names. */
  parameters: Map<string, string>;
}

const LINK_PATTERN = /:\/\/|\bgeo:[+-]?\d|[a-z]\.[a-z]{2,6}\//i;
const SHORTENED_LINK_PATTERN =
  /\b(?:goo\.gl|g\.co|share\.google|maps\.apple\/p|osm\.org\/go|mapy\.(?:cz|com)\/s|bit\.ly|tinyurl\.com|t\.co)\//i;
/** Any space but the one in `q=42.1, -3.5`. */
const WORD_SEPARATOR_PATTERN = /(?<!\d,) | (?!-?\d)/;

/** Separates the links in normalized `text` from the rest of it. */
export function extractLinks(text: string): { links: Link[]; remainingText: string } {
  const words = text.split(WORD_SEPARATOR_PATTERN);
  return {
    links: words.filter((word) => LINK_PATTERN.test(word)).map(parseLink),
    remainingText: words.map((word) => (LINK_PATTERN.test(word) ? '…' : word)).join(' '),
  };
}

/** Tells which kind of link `input` contains, if any. */
export function getLinkType(input: string): 'shortened' | 'full' | undefined {
  if (SHORTENED_LINK_PATTERN.test(input)) return 'shortened';
  return LINK_PATTERN.test(input) ? 'full' : undefined;
}

/** `URL` is not used, because a pasted link can lack its scheme. */
function parseLink(word: string): Link {
  const [resource = '', fragment = ''] = word.replace(/[.,;!?)>"']{1,3}$/, '').split('#');
  const [address = '', query = ''] = resource.split('?');
  const parameters = new Map<string, string>();
  for (const assignment of `${query}&${fragment}`.split(/&(?:amp;)?/)) {
    const [name = '', value = ''] = assignment.split('=');
    parameters.set(name.toLowerCase(), decodeComponent(value));
  }
  return { address: decodeComponent(address), fragment, parameters };
}

function decodeComponent(component: string): string {
  const text = component.replace(/\+/g, ' ');
  try {
    return normalizeSymbols(decodeURIComponent(text));
  } catch {
    return text;
  }
}
