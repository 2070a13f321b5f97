import DateTimePicker from "@react-native-community/datetimepicker";
import { act, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { addDays } from "../../domain/time/dates.js";
import { dateOf } from "../../domain/time/zone.js";
import { openSchedule } from "../../server/testing/openSchedule.js";
import { openApp, serverForThisFile } from "../../testing/nativeApp.js";

const server = serverForThisFile();

/** Answers the system's picker, which the app holds in UTC. */
async function pick(app, label, instant) {
  await app.tap(label);
  const { onValueChange } = (await waitFor(() => app.screen.UNSAFE_getByType(DateTimePicker))).props;
  await act(async () => onValueChange({}, new Date(instant)));
  if (Platform.OS === "ios") await app.tap("Done");
}

test("acceptance 2 and 5, a clash saves only once overridden, and is then checked out for 115.20 in cash", async () => {
  const salon = await openSchedule(server, addDays(dateOf(Date.now(), "America/New_York"), 1));
  await salon.addService({ durationMin: 30, priceCents: 10_000 });
  await salon.addClient();
  await salon.book("10:00");

  const app = await openApp({ as: salon.owner });
  await app.tap(/^Add$/);
  await app.tap("New appointment");
  await app.tap("Jo Walker");
  await app.tap("Colour");
  await pick(app, "Date", `${salon.date}T12:00:00Z`);
  await pick(app, "Start", "2027-01-01T10:30:00Z");
  await app.tap("Save appointment");
  await app.see("10:00 – 11:00 am · overlaps by 30 min");
  expect(await salon.appointments()).toHaveLength(1);

  await app.tap("Override and double-book Ana");
  await app.tap("List");
  await app.tap(/Jo Walker/);
  await app.tap("Check out");
  await app.tap("No, check out now");
  await app.type("Discount", "10");
  await app.tap("Custom");
  await app.type("Tip amount", "18.00");
  await app.tap("Set tip");
  await app.tap("Cash");
  await app.tap("Take $115.20");
  await app.see(/^Receipt \d+$/);

  const [, booked] = await salon.appointments();
  expect(booked).toMatchObject({
    start: salon.at("10:30"),
    end: salon.at("11:00"),
    override: true,
    status: "completed",
  });
  expect(await salon.owner.record("sales", booked.saleId)).toMatchObject({ status: "paid", totalCents: 11_520 });
}, 240_000);
