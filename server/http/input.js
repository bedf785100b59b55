import { ApiError } from './errors.js';

const MOST_FIELDS_NAMED = 20;

// Our schemas carry a code as their message. zod's own checks carry a sentence.
function codeOf({ code, message, received, type }) {
  if (/^[a-z_]+$/.test(message)) return message;
  if (code === 'invalid_type') return received === 'undefined' ? 'required' : 'invalid_type';
  if (code === 'too_big') return { string: 'too_long', array: 'too_many' }[type] ?? 'too_large';
  if (code === 'too_small') return { string: 'too_short', array: 'too_few' }[type] ?? 'too_small';
  return 'invalid_value';
}

/** `{name: code}` for a zod error, with the first fault of each field. */
export function fieldsOf({ issues }) {
  const fields = {};
  for (const issue of issues.slice(0, MOST_FIELDS_NAMED)) {
    fields[issue.path.join('.') || 'body'] ??= codeOf(issue);
  }
  return fields;
}

/** The checked value, or a 400 that names the fields. No body at all is read as an empty one. */
export function parseInput(schema, value = {}) {
  const { data, error } = schema.safeParse(value);
  if (error) throw new ApiError(400, 'invalid_input', { fields: fieldsOf(error) });
  return data;
}
