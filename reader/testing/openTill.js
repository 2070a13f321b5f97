import { radio } from "./fakeBlePlx.js";

import { createCardDesk } from "../../store/cards/cardDesk.js";
import { createReaderLink } from "../../store/cards/cardReaderLink.js";
import { createDisk, createTestPhone } from "../../store/testing/createTestPhone.js";
import { newId } from "../../server/testing/testClient.js";
import { createBleTransport } from "../bluetooth/createBleTransport.js";
import { createLocalReader } from "../createLocalReader.js";
import { createNexoReader } from "../nexo/createNexoReader.js";
import { quickTiming } from "./quickTiming.js";

const never = () => new Promise(() => {});

/**
 * One launch of the app without its screens: the real store, card desk and Bluetooth driver. After
 * `kill()` it never touches the disk, the server or the radio again. `onStep` runs before and after
 * each write to the disk.
 */
export async function openTill(server, { session, disk = createDisk(), network = {}, timing = quickTiming, now }) {
  const till = { disk, network, alive: true, onStep: null };
  const whileAlive =
    (work) =>
    (...args) =>
      till.alive ? work(...args) : never();
  const stepped = (write) => async (rows) => {
    till.onStep?.();
    await whileAlive(write)(rows);
    till.onStep?.();
    if (!till.alive) await never();
  };
  const storage = {
    ...disk.storage,
    setMany: stepped(disk.storage.setMany),
    removeMany: stepped(disk.storage.removeMany),
  };
  const link = {
    get down() {
      return !till.alive || network.down;
    },
    get loseReplies() {
      return !till.alive || network.loseReplies;
    },
  };

  const phone = await createTestPhone(server, { session, disk: { ...disk, storage }, link, now });
  const transport = createBleTransport({ timing });
  const bluetooth = createNexoReader({ transport: { ...transport, open: whileAlive(transport.open) }, newId, timing });
  const readerLink = createReaderLink({ phone, bluetooth, local: createLocalReader({ timing }) });
  const desk = createCardDesk({ phone, link: readerLink, timing });

  return Object.assign(till, {
    phone,
    readerLink,
    desk,
    viewOf: (saleId) => desk.state.getState()[saleId],
    kill() {
      till.alive = false;
      for (const device of radio.devices) device.drop();
      // Stops a dead launch from asking after its payment for the rest of the test.
      phone.state.setState({ local: {} });
    },
  });
}
