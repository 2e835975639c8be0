import Toast from 'react-native-toast-message';
import { create } from 'zustand';

export const useQuestion = create(() => ({ question: null }));

/** Asks `{ title, message, confirmLabel, danger }` in the app's one dialog. Gives the answer. */
export function askToConfirm(question) {
  useQuestion.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed) => {
      useQuestion.setState({ question: null });
      resolve(confirmed);
    };
    useQuestion.setState({ question: { ...question, answer } });
  });
}

export const showToast = (title, detail) =>
  Toast.show({ type: 'success', text1: title, text2: detail });

export const showFailure = (error) =>
  Toast.show({ type: 'error', text1: error.message, visibilityTime: 5000 });

/** Takes down any question and toast, which may name what the next account must not see. */
export function clearFeedback() {
  useQuestion.getState().question?.answer(false);
  Toast.hide();
}
