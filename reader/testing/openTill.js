import { createCardDesk } from "../../store/cards/cardDesk.js";
import { createReaderLink } from "../../store/cards/cardReaderLink.js";
import { createDisk, createTestPhone } from "../../store/testing/createTestPhone.js";
import { newId } from "../../server/testing/testClient.js";
import { createLocalReader } from "../createLocalReader.js";
import { linkKindOf } from "../readerIds.js";
import { quickTiming } from "./quickTiming.js";

const never = () => new Promise(() => {});

/**
 * One launch of the app without its screens: the real store, card desk and the driver that `createReader` makes.
 * After `kill()` it never touches the disk, the server or its `device` again. `onStep` runs before and after
 * each write to the disk.
 */
export async function openTill(
  server,
  { createReader, device, session, disk = createDisk(), network = {}, timing = quickTiming, now },
) {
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
  const reader = createReader({ newId, timing });
  const driver = { ...reader, connect: whileAlive(reader.connect) };
  const readerLink = createReaderLink({ phone, [linkKindOf(device.id)]: driver, local: createLocalReader({ timing }) });
  const desk = createCardDesk({ phone, link: readerLink, timing });

  return Object.assign(till, {
    phone,
    readerLink,
    desk,
    viewOf: (saleId) => desk.state.getState()[saleId],
    kill() {
      till.alive = false;
      device.drop();
      // Stops a dead launch from asking after its payment for the rest of the test.
      phone.state.setState({ local: {} });
    },
  });
}
