/** Mobile phones treat 112 as an emergency call, and most networks route it to the local service. */
export const INTERNATIONAL_EMERGENCY_NUMBER = '112';

/** ISO 3166-1 codes by the number that reaches an ambulance there, where that is not 112. */
const REGIONS_BY_NUMBER: Record<string, string> = {
  '000': 'AU',
  '101': 'IL PS',
  '102': 'MV NP',
  '103': 'BY KG KZ MN TJ UA UZ',
  '104': 'CU',
  '106': 'PE',
  '110': 'JM',
  '111': 'NZ PG TK',
  '113': 'NO',
  '114': 'MU',
  '115': 'IR PK VN',
  '118': 'BO',
  '119': 'JP KH KR TW',
  '120': 'CN',
  '123': 'CO EG GT',
  '124': 'BA ME',
  '128': 'NI',
  '131': 'CL',
  '140': 'LB',
  '144': 'CH',
  '150': 'MA',
  '190': 'TN',
  '192': 'BR MM',
  '194': 'MK RS',
  '511': 'BB',
  '811': 'TT',
  '911':
    'AG AI AR AS AW BM BS BZ CA CR DM DO EC FJ FM GD GU HN JO KN KY LC LR MH MP MX PA PH PR PW PY SV TC US UY VC VE VG VI',
  '913': 'GY',
  '991': 'BN ZM',
  '995': 'SG',
  '997': 'BW SA',
  '998': 'AE MW',
  '999': 'BD BH FK GB GG HK IM JE KE MO MY QA SC UG ZW',
  '1669': 'TH',
  '1990': 'LK',
  '9999': 'OM',
};

export function getEmergencyNumber(regionCode: string | null): string {
  const entry = Object.entries(REGIONS_BY_NUMBER).find(([, regions]) =>
    regions.split(' ').some((region) => region === regionCode),
  );
  return entry?.[0] ?? INTERNATIONAL_EMERGENCY_NUMBER;
}
