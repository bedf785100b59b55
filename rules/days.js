import dayjs from 'dayjs';

// A day is `YYYY-MM-DD`. A moment is an ISO time that keeps the UTC offset it was made in,
// so its day and hour can be read off the text and no later change of zone moves them.

const MS_PER_DAY = 86_400_000;
const NIGHT_ENDS_AT_HOUR = 5;

// Counted in UTC, where every day has 24 hours.
const dayNumber = (day) => Date.parse(day) / MS_PER_DAY;

export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);

export const shiftDay = (day, count) =>
  new Date((dayNumber(day) + count) * MS_PER_DAY).toISOString().slice(0, 10);

/** Every day from `from` to `to`, both included. */
export const listDays = (from, to) =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) => shiftDay(from, index));

export const earlierDay = (a, b) => (a < b ? a : b);
export const laterDay = (a, b) => (a > b ? a : b);

/** 0 for Monday, 6 for Sunday. */
export const weekdayOf = (day) => (new Date(day).getUTCDay() + 6) % 7;
export const weekStartOf = (day) => shiftDay(day, -weekdayOf(day));
export const daysOfWeek = (weekStart) => listDays(weekStart, shiftDay(weekStart, 6));

export const monthStartOf = (day) => `${day.slice(0, 7)}-01`;
export const monthEndOf = (day) => shiftDay(monthStartOf(shiftDay(monthStartOf(day), 31)), -1);

/** The moment of a Date or a time in ms, in the zone where this code runs. */
export const localMoment = (time) => dayjs(time).format();
export const dayOf = (moment) => moment.slice(0, 10);
export const clockTimeOf = (moment) => moment.slice(11, 16);
export const hourOf = (moment) => Number(moment.slice(11, 13));

/** Before 05:00, "tonight" usually means the day that has just ended. */
export const isSmallHours = (moment) => hourOf(moment) < NIGHT_ENDS_AT_HOUR;

export const dayOfUrge = ({ at, lastNight }) => (lastNight ? shiftDay(dayOf(at), -1) : dayOf(at));
