import { DIGEST_WORDS } from './coachDigestWords.js';
import { dayStatus, weekAgainstLimit } from './dayStatus.js';
import { dayOfUrge, laterDay, listDays, shiftDay, weekdayOf } from './days.js';
import { toCents } from './money.js';
import { streakFigures } from './streak.js';
import { urgeFigures } from './urgeFigures.js';

/** How far back the digest looks, lapses aside. */
export const DIGEST_DAYS = 30;
const RECENT_DAYS = 7;
const MOST_TRIGGERS = 3;
const MOST_MATCHES = 3;
const LONGEST_QUOTE = 400;

// Each repeat is bounded, which keeps the search linear.
const EMAIL_ADDRESS =
  /[\wÀ-ÿ.%+-]{1,64} ?(?:[@＠]|[([](?:at|arobase)[)\]]) ?[\wÀ-ÿ-]{1,63}(?:\.[a-zÀ-ÿ][\wÀ-ÿ-]{0,62}){1,8}/gi;

export const hideEmailAddresses = (text) => text.replace(EMAIL_ADDRESS, '[e-mail]');

export const weekdayNames = (language) => DIGEST_WORDS[language].weekdays;
export const riskWord = (risk, language) => DIGEST_WORDS[language].risks[risk];

/** `time` is null while the kickoff is unconfirmed. */
export const matchLabel = ({ home, away, time }) => `${home} – ${away}${time ? ` (${time})` : ''}`;

// On one line, a user's text can't pass for a new part of the instructions.
function quote(text, words) {
  const characters = [...hideEmailAddresses(text).replace(/\s+/g, ' ').trim()];
  const ending = characters.length > LONGEST_QUOTE ? '…' : '';
  return words.quote(characters.slice(0, LONGEST_QUOTE).join('') + ending);
}

const amount = (cents, { currency }, words) =>
  `${(cents / 100).toFixed(cents % 100 ? 2 : 0).replace('.', words.decimalMark)} ${currency}`;

function goalLines({ profile, dayLogs, today }, words) {
  const week = weekAgainstLimit({ profile, dayLogs, day: today });
  return [
    words.goals[profile.goal],
    week &&
      words.limit(
        amount(week.limitCents, profile, words),
        amount(week.betCents, profile, words),
        week.standing === 'unknown',
      ),
    words.streak(streakFigures({ quitStart: profile.quitStart, dayLogs, today })),
  ];
}

const lastDays = (count, { profile, today }) =>
  listDays(laterDay(shiftDay(today, 1 - count), profile.quitStart), today);

function dayLines({ profile, dayLogs, today }, words) {
  const days = lastDays(RECENT_DAYS, { profile, today }).map((day) => {
    const weekday = words.weekdays[weekdayOf(day)];
    const status = words.statuses[dayStatus({ profile, dayLogs, day, today })];
    const amountBet = dayLogs.find(({ date }) => date === day)?.amountBet;
    const bet = amountBet ? ` (${amount(toCents(amountBet), profile, words)})` : '';
    return `${day === today ? words.today(weekday) : weekday} ${status}${bet}`;
  });
  return [days.length > 0 && words.days(days.join(', '))];
}

function urgeLines({ profile, urges, today }, words) {
  const urgesOver = (count) => {
    const days = lastDays(count, { profile, today });
    return urgeFigures(urges.filter((urge) => days.includes(dayOfUrge(urge))));
  };
  const week = urgesOver(RECENT_DAYS);
  const triggers = urgesOver(DIGEST_DAYS)
    .byTrigger.slice(0, MOST_TRIGGERS)
    .map(({ name, count }) => `${words.triggers[name]} (${count})`);
  return [
    week.count > 0 && words.urges(RECENT_DAYS, week.count, week.resisted),
    triggers.length > 0 && words.topTriggers(DIGEST_DAYS, triggers.join(', ')),
  ];
}

function ownWordsLines({ profile, actions, matches }, words) {
  const reasons = profile.reasons.map((reason) => quote(reason, words));
  const planned = actions.map(({ text, done }) =>
    done ? words.done(quote(text, words)) : quote(text, words),
  );
  return [
    reasons.length > 0 && words.reasons(reasons.join(', ')),
    planned.length > 0 && words.actions(planned.join(', ')),
    ...matches.slice(0, MOST_MATCHES).map((match) => {
      const heading = words.match(matchLabel(match), words.risks[match.risk]);
      return match.plan.trim() ? `${heading}. ${words.plan(quote(match.plan, words))}` : heading;
    }),
  ];
}

/**
 * All that the model is told of a user, as the lines that the consent screen shows.
 * `actions` and `matches` are today's.
 */
export function coachDigest(
  { profile, dayLogs = [], urges = [], actions = [], matches = [], today },
  language,
) {
  const words = DIGEST_WORDS[language];
  if (!profile) return [words.nothing];
  return [goalLines, dayLines, urgeLines, ownWordsLines]
    .flatMap((linesOf) => linesOf({ profile, dayLogs, urges, actions, matches, today }, words))
    .filter(Boolean);
}
