import { radio } from "../../reader/testing/fakeBlePlx.js";

import { act } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";

import { until } from "../../reader/testing/quickTiming.js";
import { readerTiming } from "../../reader/timing.js";
import { openApp, serverForThisFile } from "../../testing/nativeApp.js";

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
  for (const [event, listener] of AppState.addEventListener.mock.calls) if (event === "change") listener("active");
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
