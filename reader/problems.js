import { Refusal } from "../domain/core/refusal.js";

const ADVICE = {
  bluetooth_denied: "Allow Bluetooth for this app in Settings. Until then, take cards with Manual card.",
  bluetooth_off: "Turn on Bluetooth in the phone's settings, then try again.",
  bluetooth_missing: "This device can't use a Bluetooth reader. Take cards with Manual card.",
  location_off: "This version of Android finds readers only while Location is on. Turn it on, then try again.",
  not_a_reader: "That device did not answer as a card reader. Choose another, or restart the reader and try again.",
  login_refused: "The reader is not ready. Finish what is on its screen, then try again.",
  reader_unreachable: "The reader can't be reached. Check that it is switched on and close by, then try again.",
  no_reader: "Pair a card reader first.",
};

/** Why a reader cannot be used, with what to do about it. */
export const readerProblem = (code) => new Refusal(0, code, ADVICE[code]);
