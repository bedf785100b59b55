import { z } from 'zod/v3';
import {
  amountField,
  dayField,
  filledTextField,
  momentField,
  mondayField,
  slugField,
  textField,
  uuidField,
} from './fields.js';
import { GOALS, LIMITS, OUTCOMES, RISKS, TRIGGERS, WEEKDAYS } from './vocabulary.js';

const wholeNumber = (min, max) => z.number().int().min(min).max(max);
const note = textField(LIMITS.note).default('');

const profile = z.object({
  goal: z.enum(GOALS),
  quitStart: dayField,
  weeklySpend: amountField(LIMITS.weeklySpend),
  weeklyLimit: amountField(LIMITS.weeklySpend).nullable().default(null),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/, 'invalid_currency')
    .default('EUR'),
  country: z.string().regex(/^[A-Z]{2}$/, 'invalid_country'),
  reasons: z.array(filledTextField(LIMITS.reason)).max(LIMITS.reasons).default([]),
  savingsGoal: z
    .object({
      name: filledTextField(LIMITS.savingsName),
      amount: amountField(LIMITS.amount).refine((amount) => amount > 0, 'zero'),
    })
    .nullable()
    .default(null),
  createdAt: momentField.nullable().default(null),
});

const dayLog = z
  .object({
    date: dayField,
    held: z.boolean(),
    amountBet: amountField(LIMITS.amount).nullable().default(null),
    mood: wholeNumber(1, 5),
    note,
  })
  .refine(({ held, amountBet }) => !(held && amountBet), { path: ['amountBet'], message: 'bet_on_held_day' });

const urge = z.object({
  at: momentField,
  intensity: wholeNumber(1, 10),
  trigger: z.enum(TRIGGERS),
  outcome: z.enum(OUTCOMES),
  note,
  // A bet in the small hours that the user counts with the evening before.
  lastNight: z.boolean().default(false),
});

const breathingSession = z.object({
  startedAt: momentField,
  seconds: wholeNumber(0, 3600),
  completed: z.boolean(),
});

const matchPlan = z.object({
  fixtureId: slugField,
  risk: z.enum(RISKS),
  plan: textField(LIMITS.matchPlan),
  remindMinutesBefore: wholeNumber(15, 240),
  aiDrafted: z.boolean().default(false),
});

const weekPlanItem = z.object({
  day: wholeNumber(0, 6),
  text: filledTextField(LIMITS.weekAction),
  done: z.boolean(),
});
const fitsEachDay = (items) =>
  WEEKDAYS.every((day) => items.filter((item) => item.day === day).length <= LIMITS.actionsPerDay);
const weekPlan = z.object({
  weekStart: mondayField,
  items: z.array(weekPlanItem).refine(fitsEachDay, 'too_many_actions'),
  aiDrafted: z.boolean().default(false),
});

const programmeProgress = z.object({ day: wholeNumber(1, LIMITS.programmeDays), completedAt: momentField });

/** The highest milestone already marked in the run that began on `runStart`. */
const milestone = z.object({ runStart: dayField, days: wholeNumber(1, 100_000) });

const articleMark = z.object({ articleId: slugField, read: z.boolean(), saved: z.boolean() });

/** One schema a record, for the form, the device store and the server. */
export const RECORD_SCHEMAS = {
  profile,
  dayLog,
  urge,
  breathingSession,
  matchPlan,
  weekPlan,
  programmeProgress,
  milestone,
  articleMark,
};

/** What a change's `id` may be. A deletion has no data to take it from. */
export const RECORD_ID_SCHEMAS = {
  profile: z.literal('me'),
  dayLog: dayField,
  urge: uuidField,
  breathingSession: uuidField,
  matchPlan: slugField,
  weekPlan: mondayField,
  programmeProgress: z.string().regex(/^([1-9]|[12]\d|30)$/, 'invalid_id'),
  milestone: dayField,
  articleMark: slugField,
};
