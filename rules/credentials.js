import { z } from 'zod/v3';
import { textField } from './fields.js';

export const CODE_DIGITS = 6;
export const PASSWORD_MIN = 8;
export const PASSWORD_MAX = 200;

export const emailField = z.string().trim().toLowerCase().max(254, 'invalid_email').email('invalid_email');

/** Mail apps copy a code with spaces or dashes in it. */
export const codeField = z
  .string()
  .transform((code) => code.replace(/[\s-]/g, ''))
  .refine((code) => code.length === CODE_DIGITS && /^\d+$/.test(code), 'invalid_code');

/** Keyboards differ in how they encode an accent. */
export const passwordField = textField(PASSWORD_MAX)
  .refine((password) => password !== '', 'empty')
  .transform((password) => password.normalize('NFD'));

export const newPasswordField = z.string().min(PASSWORD_MIN, 'password_too_short').pipe(passwordField);
