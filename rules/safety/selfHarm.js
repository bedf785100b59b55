import { foldText } from '../plainText.js';

const SIGNS =
  /suicid|en finir(?! avec (les|le|ces) )|me tuer|me pendre|mourir|sans moi|foutre en l'?air|kill myself|want to die|end it all|without me|want to wake up/;

/** Whether a user's message or note shows a sign of suicide or self-harm. */
export const mentionsSelfHarm = (text) => SIGNS.test(foldText(text));
