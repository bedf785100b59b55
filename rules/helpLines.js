import { weekdayOf } from './days.js';

const ALWAYS = 'always';
const everyDay = (hours) => Array(7).fill(hours);

// `hours` is ALWAYS, or [opens, closes] for Monday to Sunday in Central European time, or absent where unknown.
const line = (name, number, details) => ({ name, number, ...details });
const freeAlways = { hours: ALWAYS, cost: 'free' };
const always = { hours: ALWAYS };

/** docs/releasing.md lists which of these numbers still need confirming. */
export const HELP_BY_COUNTRY = {
  FR: {
    gambling: [
      line('Joueurs Info Service', '09 74 75 13 13', { hours: everyDay([8, 26]), cost: 'ordinary' }),
    ],
    crisis: line('Prévention du suicide', '3114', freeAlways),
    emergency: ['112', '15'],
    selfExclusion: 'https://interdictiondejeux.anj.fr',
  },
  BE: {
    gambling: [line('SOS Jeux', '0800 35 777', freeAlways)],
    crisis: line('Centre de Prévention du Suicide', '0800 32 123', always),
    emergency: ['112'],
    selfExclusion: 'https://arretezvousatemps.be',
  },
  CH: {
    gambling: [line('SOS-Jeu', '0800 040 080'), line('SOS-Jeu', '0800 801 381')],
    crisis: line('La Main Tendue', '143', always),
    emergency: ['144', '112'],
  },
  CA: {
    gambling: [
      line('Jeu\u00a0: aide et référence (Québec)', '1 800 461-0140', freeAlways),
      line('ConnexOntario', '1 866 531-2600', freeAlways),
    ],
    crisis: line(null, '988', always),
    emergency: ['911'],
  },
  GB: {
    gambling: [line('National Gambling Helpline', '0808 8020 133', freeAlways)],
    crisis: line('Samaritans', '116 123', always),
    emergency: ['999'],
    selfExclusion: 'https://www.gamstop.co.uk',
  },
  IE: {
    gambling: [line('National Gambling Helpline', '1800 936 725', { cost: 'free' })],
    crisis: line('Samaritans', '116 123', always),
    emergency: ['112', '999'],
  },
  US: {
    gambling: [
      line('National Problem Gambling Helpline', '1-800-697-3738'),
      line('National Problem Gambling Helpline', '1-800-522-4700'),
    ],
    crisis: line(null, '988', always),
    emergency: ['911'],
  },
  AU: {
    gambling: [line('National Gambling Helpline', '1800 858 858', freeAlways)],
    crisis: line('Lifeline', '13 11 14', always),
    emergency: ['000'],
    selfExclusion: 'https://www.betstop.gov.au',
  },
  NZ: {
    gambling: [line('Gambling Helpline', '0800 654 655', freeAlways)],
    crisis: line(null, '1737', always),
    emergency: ['111'],
  },
  DE: {
    gambling: [
      line('BIÖG', '0800 1 37 27 00', { hours: everyDay([10, 22]).fill([10, 18], 4), cost: 'free' }),
    ],
    crisis: line('TelefonSeelsorge', '0800 111 0 111', always),
    emergency: ['112'],
  },
  ES: {
    gambling: [line('FEJAR', '900 200 225', { cost: 'free' })],
    crisis: line(null, '024', always),
    emergency: ['112'],
  },
};

const OTHER_COUNTRY = 'ZZ';
export const COUNTRIES = [...Object.keys(HELP_BY_COUNTRY), OTHER_COUNTRY];
export const listedCountry = (country) => (COUNTRIES.includes(country) ? country : OTHER_COUNTRY);

// Hermes can't be trusted with time zones, and the EU's rule is short: last Sundays, 01:00 UTC.
function centralEuropeanClock(time) {
  const year = new Date(time).getUTCFullYear();
  const changeIn = (month) => {
    const lastSunday = 31 - ((weekdayOf(`${year}-${month}-31`) + 1) % 7);
    return Date.parse(`${year}-${month}-${lastSunday}T01:00:00Z`);
  };
  const offsetHours = time >= changeIn('03') && time < changeIn('10') ? 2 : 1;
  return new Date(time + offsetHours * 3_600_000);
}

/** True only where the hours are known and `time`, in ms, is outside them. */
export function isLineClosed({ hours }, time) {
  if (!Array.isArray(hours)) return false;
  const clock = centralEuropeanClock(time);
  const weekday = weekdayOf(clock.toISOString().slice(0, 10));
  const isOpen = ([opens, closes], hour) => hour >= opens && hour < closes;
  return (
    !isOpen(hours[weekday], clock.getUTCHours()) &&
    !isOpen(hours[(weekday + 6) % 7], clock.getUTCHours() + 24)
  );
}
