import { createBluetoothReader } from "../../reader/createBluetoothReader";
import { createLocalReader } from "../../reader/createLocalReader.js";
import { createCardDesk } from "./cardDesk.js";
import { createReaderLink, PRACTICE_SWITCHES } from "./cardReaderLink.js";
import { phone } from "../phone.js";

/** The running app's link to its card reader. */
export const readerLink = createReaderLink({
  phone,
  bluetooth: createBluetoothReader({ newId: phone.newId, now: phone.now }),
  local: createLocalReader({ getSwitches: () => phone.getLocal(PRACTICE_SWITCHES) ?? {} }),
});

/** The running app's card payments and refunds. */
export const cardDesk = createCardDesk({ phone, link: readerLink });
