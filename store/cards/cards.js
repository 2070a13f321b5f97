import { createBluetoothReader } from "../../reader/createBluetoothReader";
import { createLocalReader, PRACTICE_READER } from "../../reader/createLocalReader.js";
import { createNetworkReader } from "../../reader/network/createNetworkReader.js";
import { socketLibrary } from "../../reader/network/socketLibrary";
import { createCardDesk } from "./cardDesk.js";
import { createReaderLink, PAIRED_READER, PRACTICE_SWITCHES } from "./cardReaderLink.js";
import { phone } from "../phone.js";

const PRACTICE_OUTCOME = "practiceOutcome";
const { newId, now } = phone;

const local = createLocalReader({
  // A typed card comes here too, and must not meet a switch that is out of sight.
  getSwitches: () =>
    (phone.getLocal(PAIRED_READER)?.id === PRACTICE_READER.id && phone.getLocal(PRACTICE_SWITCHES)) || {},
  memory: {
    read: () => phone.getLocal(PRACTICE_OUTCOME),
    write: (outcome) => phone.setLocal(PRACTICE_OUTCOME, outcome),
  },
});

/** The running app's link to its card reader. */
export const readerLink = createReaderLink({
  phone,
  local,
  bluetooth: createBluetoothReader({ newId, now }),
  network: socketLibrary && createNetworkReader({ net: socketLibrary, newId, now }),
});

/** The running app's card payments and refunds. */
export const cardDesk = createCardDesk({ phone, link: readerLink });
