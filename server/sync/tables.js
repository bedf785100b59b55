import { fromCents, toCents } from '#rules/money.js';

const unlessNull = (convert) => (value) => (value === null ? null : convert(value));
const asCents = unlessNull(toCents);
const asAmount = unlessNull(fromCents);

const columnOf = (field) => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

/** For a table whose columns are the record's fields, in snake case. */
function sameFields(...fields) {
  const pairs = fields.map((field) => [field, columnOf(field)]);
  return {
    columns: fields.map(columnOf),
    toRow: (data) => Object.fromEntries(pairs.map(([field, column]) => [column, data[field]])),
    toData: (row) => Object.fromEntries(pairs.map(([field, column]) => [field, row[column]])),
  };
}

const profileFields = sameFields('goal', 'quitStart', 'currency', 'country', 'reasons', 'createdAt');
const dayLogFields = sameFields('date', 'held', 'mood', 'note');

/**
 * Where each kind of record is kept. `key` is the column that holds a change's id, of type `keyType`;
 * a profile needs none. `dated` is a column that starts with the record's day.
 */
export const RECORD_TABLES = {
  profile: {
    table: 'profiles',
    columns: [
      ...profileFields.columns,
      'weekly_spend_cents',
      'weekly_limit_cents',
      'savings_name',
      'savings_cents',
    ],
    toRow: (data) => ({
      ...profileFields.toRow(data),
      weekly_spend_cents: asCents(data.weeklySpend),
      weekly_limit_cents: asCents(data.weeklyLimit),
      savings_name: data.savingsGoal?.name,
      savings_cents: data.savingsGoal && asCents(data.savingsGoal.amount),
    }),
    toData: (row) => ({
      ...profileFields.toData(row),
      weeklySpend: asAmount(row.weekly_spend_cents),
      weeklyLimit: asAmount(row.weekly_limit_cents),
      savingsGoal: row.savings_name && { name: row.savings_name, amount: asAmount(row.savings_cents) },
    }),
  },
  dayLog: {
    table: 'day_logs',
    key: 'date',
    keyType: 'date',
    dated: 'date',
    columns: [...dayLogFields.columns, 'amount_bet_cents'],
    toRow: (data) => ({ ...dayLogFields.toRow(data), amount_bet_cents: asCents(data.amountBet) }),
    toData: (row) => ({ ...dayLogFields.toData(row), amountBet: asAmount(row.amount_bet_cents) }),
  },
  urge: {
    table: 'urges',
    key: 'id',
    keyType: 'text',
    dated: 'at',
    ...sameFields('at', 'intensity', 'trigger', 'outcome', 'lastNight', 'note'),
  },
  breathingSession: {
    table: 'breathing_sessions',
    key: 'id',
    keyType: 'text',
    dated: 'started_at',
    ...sameFields('startedAt', 'seconds', 'completed'),
  },
  matchPlan: {
    table: 'match_plans',
    key: 'fixture_id',
    keyType: 'text',
    ...sameFields('fixtureId', 'risk', 'plan', 'remindMinutesBefore', 'aiDrafted'),
  },
  weekPlan: {
    table: 'week_plans',
    key: 'week_start',
    keyType: 'date',
    dated: 'week_start',
    ...sameFields('weekStart', 'items', 'aiDrafted'),
  },
  programmeProgress: {
    table: 'programme_progress',
    key: 'day',
    keyType: 'smallint',
    ...sameFields('day', 'completedAt'),
  },
  milestone: { table: 'milestones', key: 'run_start', keyType: 'date', ...sameFields('runStart', 'days') },
  articleMark: {
    table: 'article_marks',
    key: 'article_id',
    keyType: 'text',
    ...sameFields('articleId', 'read', 'saved'),
  },
};
