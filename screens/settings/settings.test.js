import { isRunningInExpoGo } from "expo";
import { Image } from "expo-image";

import { sellForCash } from "../../server/testing/sellForCash.js";
import { UNSENT_RECEIPTS } from "../../store/checkout/createReceiptSender.js";
import { openApp, serverForThisFile } from "../../testing/nativeApp.js";
import { loadPasskeyLibrary } from "../../utils/passkeyLibrary";

jest.mock("../../utils/passkeyLibrary", () => ({ loadPasskeyLibrary: jest.fn() }));

const server = serverForThisFile();

test("analytics draws on a phone, and a cancelled passkey prompt leaves Sign-in usable", async () => {
  const { owner, service } = await server.createSalon();
  await sellForCash(owner, [{ refId: service.id, unitCents: 5000 }]);
  const app = await openApp({ as: owner });
  await app.tap("More");
  await app.tap("Analytics");
  await app.screen.findByLabelText("Cut, $50.00");
  await app.tap("Back");
  await app.tap("Sign out");

  const get = jest.fn().mockRejectedValue(new Error("UserCancelled"));
  loadPasskeyLibrary.mockReturnValue({ isSupported: () => true, get });
  await app.tap("Use a passkey");
  await app.see("No passkey was used.");
  expect(get).toHaveBeenCalledWith(expect.objectContaining({ rpId: "localhost", userVerification: "required" }));
  get.mockRejectedValue(Object.assign(new Error("Calling the 'get' function has failed"), { code: "ERR_BIOMETRIC" }));
  await app.tap("Use a passkey");
  await app.see("Passkeys need Face ID or Touch ID.");
  await app.control("Email me a code");
});

test("Expo Go starts with no Bluetooth or socket module, and each feature that it lacks says so", async () => {
  isRunningInExpoGo.mockReturnValue(true);
  const app = await openApp({ as: (await server.createSalon()).owner });
  await app.tap("More");
  await app.tap("Calendar sync");
  await app.see("Expo Go has no calendar sync.");
  await app.tap("Back");
  await app.tap("Card reader");
  await app.see("Expo Go has no link to a card reader.");
  await app.tap("Practice reader");
  await app.see("80%");
  await app.tap("Back");
  await app.tap("Sign out");
  await app.tap("Use a passkey");
  await app.see("Expo Go has no passkeys.");
  isRunningInExpoGo.mockReturnValue(false);
});

test("signing out warns of a queued receipt, and a deactivated member's phone drops its photos", async () => {
  const { owner, addStaff } = await server.createSalon();
  const ben = await addStaff();
  const app = await openApp({ as: ben });
  await app.tap("Continue");
  await app.tap("More");
  await app.phone.setLocal(UNSENT_RECEIPTS, [{ id: app.phone.newId(), saleId: app.phone.newId(), channel: "email" }]);
  await app.tap("Sign out");
  await app.see("1 receipt not sent yet");
  await app.tap("Stay signed in");

  jest.spyOn(Image, "clearMemoryCache").mockResolvedValue(true);
  const clearDiskCache = jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);
  await owner.change("staff.save", { id: ben.user.staffId, active: false });
  await app.see(/You are no longer on the team/);
  expect(clearDiskCache).toHaveBeenCalled();
});
