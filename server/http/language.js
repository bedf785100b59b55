import { LANGUAGES } from '#rules/vocabulary.js';

export const languageOf = (req) => req.acceptsLanguages(...LANGUAGES) || LANGUAGES[0];
