export const GOALS = ['stop', 'reduce'];
export const TRIGGERS = ['match', 'boredom', 'ad', 'payday', 'other'];
export const OUTCOMES = ['resisted', 'bet'];
export const RISKS = ['low', 'medium', 'high'];
export const COACH_TOPICS = ['urge', 'evening', 'lapse'];
export const LANGUAGES = ['fr', 'en'];

/** Texts in characters, amounts in whole units of the currency. */
export const LIMITS = {
  note: 500,
  reason: 200,
  reasons: 5,
  savingsName: 60,
  weeklySpend: 100_000,
  amount: 1_000_000,
  matchPlan: 2000,
  weekAction: 200,
  actionsPerDay: 3,
  programmeDays: 30,
  coachMessage: 2000,
  coachMessagesPerDay: 20,
  changesPerSync: 500,
};

/** Records that are unique by nature take their id from their data, so two devices meet on one row. */
export const NATURAL_IDS = {
  profile: () => 'me',
  dayLog: ({ date }) => date,
  matchPlan: ({ fixtureId }) => fixtureId,
  weekPlan: ({ weekStart }) => weekStart,
  programmeProgress: ({ day }) => String(day),
  milestone: ({ runStart }) => runStart,
  articleMark: ({ articleId }) => articleId,
};

/** Monday to Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
