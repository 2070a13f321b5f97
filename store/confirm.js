import { createStore } from "zustand/vanilla";

/** The question that the confirmation sheet is showing, if any. */
export const confirmation = createStore(() => ({ question: null }));

/** Answers an open question with no. */
export const withdrawQuestion = () => confirmation.getState().question?.answer(false);

/** Asks `{ title, message?, confirmLabel, cancelLabel?, danger?, icon? }`, and gives true for yes. */
export function confirm(question) {
  withdrawQuestion();
  return new Promise((resolve) => {
    function answer(yes) {
      confirmation.setState({ question: null });
      resolve(yes);
    }
    confirmation.setState({ question: { ...question, answer } });
  });
}
