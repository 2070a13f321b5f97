import { createStore } from "zustand/vanilla";

/** The question that the confirmation sheet is showing, if any. */
export const confirmation = createStore(() => ({ question: null }));

/** Asks `{ title, message?, confirmLabel, cancelLabel?, danger?, icon? }`, and gives true for yes. */
export function confirm(question) {
  confirmation.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(yes) {
      confirmation.setState({ question: null });
      resolve(yes);
    }
    confirmation.setState({ question: { ...question, answer } });
  });
}
