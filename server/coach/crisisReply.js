import { foldText } from '#rules/plainText.js';

const SAFETY_QUESTION =
  /(?:suicid|\bsafe\b|securite|danger|your life|(?:kill|hurt|harm)(?:ing)? yourself|te tuer|faire du mal|tes jours)[^.!]{0,200}\?/;
const WAY_TO_HELP =
  /urgences?\b|emergency|(?:help|hot|life|crisis) ?line|(?:ligne|numero)s? (?:d'ecoute|d'aide|de crise|affich|indiqu)|(?:line|number)s? (?:shown|on (?:your|the) screen)/;

export const asksAboutSafety = (reply) => SAFETY_QUESTION.test(foldText(reply));
export const pointsToHelp = (reply) => WAY_TO_HELP.test(foldText(reply));
