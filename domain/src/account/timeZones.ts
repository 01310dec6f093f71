/** Returns whether the runtime can format a date in `timeZone`. */
export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone }).format(0);
    return true;
  } catch {
    return false;
  }
}

// A fixed list, because Hermes may lack `Intl.supportedValuesOf`.
const CITIES_BY_REGION = {
  Europe:
    'Amsterdam Athens Belgrade Berlin Bratislava Brussels Bucharest Budapest Copenhagen Dublin Helsinki ' +
    'Istanbul Lisbon Ljubljana London Luxembourg Madrid Moscow Oslo Paris Prague Riga Rome Sofia Stockholm ' +
    'Tallinn Vienna Vilnius Warsaw Zagreb Zurich',
  Atlantic: 'Azores Canary Faroe Reykjavik',
  America:
    'Anchorage Bogota Chicago Denver Halifax Los_Angeles Mexico_City New_York Nuuk Phoenix Regina Santiago ' +
    'Sao_Paulo St_Johns Toronto Vancouver',
  Africa: 'Cairo Casablanca Johannesburg Lagos Nairobi',
  Asia: 'Bangkok Dhaka Dubai Karachi Kolkata Riyadh Shanghai Singapore Tokyo',
  Australia: 'Adelaide Brisbane Darwin Perth Sydney',
  Pacific: 'Auckland Honolulu',
};

export const COMMON_TIME_ZONES = Object.entries(CITIES_BY_REGION).flatMap(([region, cities]) =>
  cities.split(' ').map((city) => `${region}/${city}`),
);
