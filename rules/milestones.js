const FIRST_YEAR = [1, 3, 7, 14, 30, 60, 90, 180];
const YEAR = 365;

export const nextMilestone = (days) =>
  FIRST_YEAR.find((milestone) => milestone > days) ?? (Math.floor(days / YEAR) + 1) * YEAR;

/** 0 before the first. */
export const reachedMilestone = (days) =>
  Math.max(Math.floor(days / YEAR) * YEAR, ...FIRST_YEAR.filter((milestone) => milestone <= days));
