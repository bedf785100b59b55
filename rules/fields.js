import { z } from 'zod/v3';
import { weekdayOf } from './days.js';

// Accents, skin tones, joined emoji and a flag's second half belong to the character before them.
// Hermes has no Intl.Segmenter to say so.
const ONE_CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\u0300-\u036F]|\uFE0F|\u20E3|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D[^])*/gu;
const MOST_UNITS_PER_CHARACTER = 4;
// PostgreSQL can store neither NUL nor half an emoji.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** The length of a text as its writer would count it. */
export const countCharacters = (text) => text.match(ONE_CHARACTER)?.length ?? 0;

const fitsIn = (text, max) =>
  text.length <= max || (text.length <= max * MOST_UNITS_PER_CHARACTER && countCharacters(text) <= max);

export const textField = (max) =>
  z
    .string()
    .refine((text) => fitsIn(text, max), 'too_long')
    .refine((text) => !UNSTORABLE.test(text), 'invalid_text');

export const filledTextField = (max) => textField(max).refine((text) => text.trim() !== '', 'empty');

export const amountField = (max) =>
  z
    .number()
    .min(0, 'negative')
    .max(max, 'too_large')
    .refine((amount) => Math.abs(amount * 100 - Math.round(amount * 100)) < 1e-6, 'not_whole_cents');

const isInRange = (text) => text >= '1970' && text < '2200';

export const dayField = z.string().date('invalid_date').refine(isInRange, 'out_of_range');
export const mondayField = dayField.refine((day) => weekdayOf(day) === 0, 'not_a_monday');
export const momentField = z
  .string()
  .max(35, 'invalid_time')
  .datetime({ offset: true, message: 'invalid_time' })
  .refine((moment) => isInRange(moment) && !Number.isNaN(Date.parse(moment)), 'out_of_range');
export const slugField = z.string().regex(/^[\w.:-]{1,100}$/, 'invalid_id');
export const uuidField = z.string().uuid('invalid_id');
