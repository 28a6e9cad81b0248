// prettier-ignore
const WEATHER_WORDS = new Map(Object.entries({
  '-': 'light', '+': 'heavy', VC: 'nearby', MI: 'shallow', PR: 'partial', BC: 'patchy', DR: 'drifting', BL: 'blowing', FZ: 'freezing', SH: 'showers', TS: 'thunderstorm',
  DZ: 'drizzle', RA: 'rain', SN: 'snow', SG: 'snow grains', IC: 'ice crystals', PL: 'ice pellets', GR: 'hail', GS: 'snow pellets', UP: 'precipitation',
  BR: 'mist', FG: 'fog', FU: 'smoke', VA: 'volcanic ash', DU: 'dust', SA: 'sand', HZ: 'haze', PY: 'spray',
  PO: 'dust whirls', SQ: 'squalls', FC: 'funnel cloud', SS: 'sandstorm', DS: 'dust storm',
}));

function decodeWeatherGroup(group: string): string {
  if (group === '+FC') return 'tornado or waterspout';
  const codes = group.match(/[+-]|..?/g) ?? [];
  if (!codes.every(code => WEATHER_WORDS.has(code))) return group;
  return codes
    .map(code => WEATHER_WORDS.get(code))
    .join(' ')
    .replace(/showers (.+)/, '$1 showers')
    .replace(/^(light |heavy )?thunderstorm /, 'thunderstorm with $1');
}

/** Decodes METAR present weather: "-SN BR" becomes "light snow, mist". Unknown groups are kept as sent. */
export function decodeWeather(code: string): string {
  return code.split(/\s+/).map(decodeWeatherGroup).join(', ');
}

/** Bulletins are hard-wrapped at about 69 columns. Joins each long line with the next, and keeps paragraphs and bullets. */
export function unwrapLines(text: string): string {
  return text.replace(/^ +| +$/gm, '').replace(/^(.{50,})\n(?![\n*-])/gm, '$1 ');
}
