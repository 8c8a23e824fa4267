import { normalizeName } from '../normalize-name.ts';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const COMMON_LANGUAGES = ['en', 'es', 'fr', 'de', 'it'];
const INFORMAL_NAMES: Record<string, string[]> = {
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'Britain'],
  NL: ['Holland', 'The Netherlands'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

const englishNames = createDisplayNames('en');
let countries: { code: string; names: string[] }[] | undefined;

export function getCountryName(countryCode: string): string | undefined {
  return englishNames.of(countryCode);
}

/** Returns the countries that have the normalized `text` as their code or the start of a name. */
export function findCountryCodes(text: string): string[] {
  countries ??= listCountries();
  return countries
    .filter(({ names }) => names.some((name) => name.startsWith(text)))
    .map(({ code }) => code);
}

function listCountries() {
  const commonNames = COMMON_LANGUAGES.map(createDisplayNames);
  const codes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
  return codes.filter(getCountryName).map((code) => {
    const nativeNames = createDisplayNames(new Intl.Locale(`und-${code}`).maximize().language);
    const translations = [...commonNames, nativeNames].flatMap((names) => names.of(code) ?? []);
    const names = [code, ...translations, ...(INFORMAL_NAMES[code] ?? [])];
    return { code, names: names.map(normalizeName) };
  });
}

function createDisplayNames(language: string): Intl.DisplayNames {
  return new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
}
