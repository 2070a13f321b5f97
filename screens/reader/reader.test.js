import { radio } from "../../reader/testing/fakeBlePlx.js";
import "../../reader/testing/fakeTcpSockets.js";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import { Platform } from "react-native";

import { until } from "../../reader/testing/quickTiming.js";
import { serveTerminal } from "../../reader/testing/serveTerminal.js";
import { readerTiming } from "../../reader/timing.js";
import { addShampoo } from "../../server/testing/checkoutFixtures.js";
import { CARD_ATTEMPTS } from "../../store/cards/cardAttempts.js";
import { BLUETOOTH_DENIED } from "../../store/cards/cardReaderLink.js";
import { openApp, returnToApp, serverForThisFile } from "../../testing/nativeApp.js";

const server = serverForThisFile();
Object.assign(readerTiming, { scan: 50, betweenChecks: 50 });

test("from pairing to receipt over Bluetooth, through a denial, a partial approval and a lost link", async () => {
  const salon = await server.createSalon();
  const app = await openApp({ as: salon.owner });
  await app.tap(/^Add$/);
  await app.tap("New sale");
  await app.tap("Add Cut");
  await app.tap("Card reader");
  await app.tap("Pair a reader");

  Object.assign(radio, Platform.OS === "android" ? { allows: false } : { state: "Unauthorized" });
  await app.tap("Search for readers");
  await app.see("Bluetooth is not allowed");
  await app.tap("Back");
  await app.tap("Pay another way");
  await app.control("Manual card");
  expect(app.screen.queryByText("Card reader")).toBeNull();

  // Allowed in Settings, then back to the app.
  Object.assign(radio, { allows: true, granted: radio.asked, state: "PoweredOff" });
  await returnToApp();
  await app.tap("Card reader");
  await app.tap("Pair a reader");
  await app.tap("Search for readers");
  await app.see("Turn on Bluetooth");
  radio.state = "PoweredOn";
  await app.tap("Search for readers");
  await app.see("No readers found");

  const device = radio.add({ mtu: 23 });
  device.reader.battery = 20;
  await app.tap("Search for readers");
  await app.tap("Front desk reader");
  await app.see("The reader's battery is low");
  await app.tap("Back");

  device.reader.script.push({ approve: 20 }, { hold: true });
  await app.tap("Charge $54.00");
  await app.see("$34.00 is still due");
  await app.tap("Take the rest");
  await app.tap("Card reader");
  await app.see("Présentez la carte");

  device.inRange = false;
  act(() => device.drop());
  await app.see("Checking with the reader");
  device.reader.presentCard();
  device.inRange = true;
  await app.see("Paid in full");
  expect(await app.see("Mastercard ending 9999")).toHaveLength(2);

  await until(() => app.phone.state.getState().queue.length === 0);
  const payments = await salon.owner.records("payments");
  expect(payments.map(({ status, amountCents }) => `${status} ${amountCents}`).sort()).toEqual([
    "succeeded 2000",
    "succeeded 3400",
  ]);
  expect(device.reader.ledger.map(({ amount }) => amount)).toEqual([20, 34]);
}, 300_000);

describe("with a terminal on the network", () => {
  let device, cardDesk, readerLink;
  // Loaded late, like the app.
  beforeAll(() => void ({ cardDesk, readerLink } = require("../../store/cards/cards.js")));
  beforeEach(async () => void (device = await serveTerminal()));
  afterEach(() => device.close());

  const moved = () => device.reader.ledger.map(({ kind, amount }) => `${kind} ${amount}`);

  /** Ends the app with no warning: the next launch finds the disk as it was at this moment. */
  async function kill({ screen, phone }) {
    const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const checkFor = jest.replaceProperty(readerTiming, "checkFor", 0);
    screen.unmount();
    await phone.close();
    // The card desk outlives a test's launch, so it must finish with the dead one's payment.
    for (const attempt of phone.getLocal(CARD_ATTEMPTS) ?? []) await cardDesk.checkAgain(attempt);
    cardDesk.state.setState({}, true);
    checkFor.restore();
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(disk);
  }

  test("a sale is paid, tipped on the terminal and part refunded", async () => {
    const salon = await server.createSalon();
    await addShampoo(salon);
    const app = await openApp({ as: salon.owner });
    await app.tap(/^Add$/);
    await app.tap("New sale");
    await app.tap("Add Cut");
    await app.tap("Product");
    await app.tap(/Shampoo/);
    await app.tap("Card reader");
    await app.tap("Pair a reader");

    await app.tap("Terminal on your Wi-Fi");
    await app.type("IP address", "front desk");
    await app.type("Terminal ID", "T-0002");
    await app.tap("Log in and pair");
    await app.see("Enter the terminal's IP address");
    await app.type("IP address", device.address);
    await app.tap("Log in and pair");
    await app.see("The terminal refused the login.");
    radio.reset();
    await app.type("Terminal ID", "T-0001");
    await app.tap("Log in and pair");
    await app.see("Login worked");
    expect(app.screen.queryByLabelText(/Battery/)).toBeNull();
    await app.tap("Ask for the tip on the reader");
    await app.tap("Continue");

    device.reader.script.push({ ask: "Does the signature match?", fee: 1.5 });
    await app.tap("Charge $75.60");
    await app.see("Does the signature match?");
    await app.tap("Yes");
    for (const words of ["Paid in full", "$88.10", "Tip for Ana", "Card surcharge", "A0000000041010"])
      await app.see(words);

    await app.tap("Done");
    await app.tap("More");
    await app.tap("Sales");
    await app.tap(/\$88\.10/);
    await app.tap("Refund");
    await app.tap(/Shampoo/);
    await app.tap("Refund $21.97");
    await app.tap("Give refund");
    await app.tap("Refund to the card");
    await app.see("Refunded");
    await app.control("Done");
    await app.see("Back to Mastercard ending 9999");

    await app.phone.sync();
    expect(moved()).toEqual(["Normal 88.1", "Reversal 21.97"]);
    expect(await salon.owner.records("sales")).toMatchObject([{ refundDueCents: 0, needsReview: false }]);
    expect(await salon.owner.records("commissions")).toMatchObject([{ tipCents: 1100 }]);
    expect(radio.asked).toEqual([]);
  });

  test("a cart and a card attempt survive a kill, with Bluetooth denied", async () => {
    const { owner } = await server.createSalon();
    Object.assign(radio, { state: "Unauthorized", granted: [] });
    let app = await openApp({ as: owner });
    await app.tap(/^Add$/);
    await app.phone.setLocal(BLUETOOTH_DENIED, true);
    await readerLink.pair(device);
    await app.tap("New sale");
    await app.tap("Add Cut");
    await kill(app);

    app = await openApp({ as: owner });
    await app.tap(/^Add$/);
    await app.tap("New sale");
    device.reader.script.push({ hold: true, tip: 7 });
    await app.tap("Card reader");
    await app.see("Présentez la carte");
    await kill(app);

    app = await openApp({ as: owner });
    await app.see("Checking with the reader");
    device.reader.presentCard();
    await app.see("Paid in full");
    await app.phone.sync();
    expect(moved()).toEqual(["Normal 61"]);
    expect(await owner.records("payments")).toMatchObject([{ status: "succeeded", amountCents: 6100, tipCents: 700 }]);
  });

  test("a card that was approved while the app was in the background is found on coming back", async () => {
    const checkFor = jest.replaceProperty(readerTiming, "checkFor", 0);
    const app = await openApp({ as: (await server.createSalon()).owner });
    await app.tap(/^Add$/);
    await readerLink.pair(device);
    await app.tap("New sale");
    await app.tap("Add Cut");
    device.reader.script.push({ hold: true });
    await app.tap("Card reader");
    await app.see("Présentez la carte");

    // The system takes a suspended app's sockets.
    device.inRange = false;
    device.drop();
    await app.see("Check the reader");
    device.reader.presentCard();
    device.inRange = true;
    await returnToApp();
    await app.see("Paid in full");
    expect(moved()).toEqual(["Normal 54"]);
    checkFor.restore();
  });
});
