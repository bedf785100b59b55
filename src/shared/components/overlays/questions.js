import { create } from 'zustand';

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
