import { textField } from '#rules/fields.js';
import { i18n } from '../copy';

/** Why a text can't be saved, in the user's language, or undefined. */
export function textError(text, max) {
  const problem = textField(max).safeParse(text).error?.issues[0].message;
  return problem && i18n.t(`fields.${problem}`, { max });
}
