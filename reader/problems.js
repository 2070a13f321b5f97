import { Refusal } from "../domain/core/refusal.js";

const ADVICE = {
  bluetooth_denied: "Allow Bluetooth for this app in Settings. Until then, take cards with Manual card.",
  bluetooth_off: "Turn on Bluetooth in the phone's settings, then try again.",
  bluetooth_missing: "This device can't use a Bluetooth reader. Take cards with Manual card.",
  location_off: "This version of Android finds readers only while Location is on. Turn it on, then try again.",
  not_a_reader: "That device did not answer as a card reader. Choose another, or restart the reader and try again.",
  login_refused: "The reader is not ready. Finish what is on its screen, then try again.",
  reader_unreachable: "The reader can't be reached. Check that it is switched on and close by, then try again.",
  network_missing: "This device can't reach a card terminal. Take cards with Manual card.",
  terminal_unreachable:
    "The terminal can't be reached. Check its address, and that it is on the same Wi-Fi. On an iPhone or iPad, allow Local Network for this app in Settings.",
  terminal_silent:
    "That address did not answer the login. Check the port, and that no other till is connected to the terminal.",
  terminal_refused: "The terminal refused the login. Check its terminal ID.",
  other_terminal: "A terminal with another ID answered at that address. Check both on the terminal's settings screen.",
  no_practice: "This server takes real payments only, so the practice terminal can't be used with it.",
  no_reader: "Pair a card reader first.",
};

/** Why a reader cannot be used, with what to do about it. */
export const readerProblem = (code) => new Refusal(0, code, ADVICE[code]);
