import { requestCalendarPermissions } from "expo-calendar";
import { Linking } from "react-native";

import { openApp, serverForThisFile } from "../../testing/nativeApp.js";

const server = serverForThisFile();

test("setup goes on when calendar permission is denied, with a banner that opens Settings", async () => {
  const app = await openApp();
  await app.type("Email", "ana@example.com");
  await app.tap("Email me a code");
  await app.see("Enter your code");
  await app.type("Sign-in code", server.lastCodeFor("ana@example.com"));

  await app.type("Business name", "Ana's Studio");
  await app.type("Your name", "Ana");
  await app.tap("Continue");
  await app.tap("Monday");
  await app.tap("Open");
  await app.tap("Done");
  await app.tap("Continue");
  await app.type("Service name", "Cut");
  await app.type("Price", "50");
  await app.tap("Continue");
  await app.tap("Continue");

  await app.tap("Sync my calendar");
  expect(requestCalendarPermissions).toHaveBeenCalledTimes(1);
  await app.tap("Calendar access is off");
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await app.tap("Open my schedule");
  await app.see("No appointments — tap + to add one");
  const [business] = await (await server.signIn("ana@example.com")).records("businesses");
  expect(Object.keys(business.hours)).toEqual(["tue", "wed", "thu", "fri", "sat"]);
});
