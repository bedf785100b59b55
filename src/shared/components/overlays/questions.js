import { create } from 'zustand';
import { i18n } from '../../copy';

export const useQuestion = create(() => ({ question: null }));

export function answerQuestion(value) {
  useQuestion.getState().question?.resolve(value);
  useQuestion.setState({ question: null });
}

/**
 * Asks `{title, text, choices: [{label, value, kind}], dismissLabel}` in a dialog.
 * Resolves with the chosen value, or with undefined if the user backs out.
 */
export function askUser(question) {
  answerQuestion();
  return new Promise((resolve) => useQuestion.setState({ question: { ...question, resolve } }));
}

export const askToConfirm = ({ label, kind = 'destructive', ...question }) =>
  askUser({ ...question, choices: [{ label, kind, value: true }] });

export const askToDiscard = () =>
  askToConfirm({
    title: i18n.t('common.discard.title'),
    text: i18n.t('common.discard.text'),
    label: i18n.t('common.discard.action'),
    dismissLabel: i18n.t('common.discard.keep'),
  });
