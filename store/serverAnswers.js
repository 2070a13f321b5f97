import { createServerAnswers } from "./createServerAnswers.js";
import { phone } from "./phone.js";

/** The running app's answers from the server. */
export const serverAnswers = createServerAnswers(phone);
