import { ImageManipulator } from "expo-image-manipulator";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { Linking } from "react-native";

import { openApp, serverForThisFile } from "../../testing/nativeApp.js";

jest.mock("expo-image-picker", () => ({ launchCameraAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const ONE_PIXEL = "R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7";

const server = serverForThisFile();

test("a denied camera links to Settings; once allowed, its photo is shrunk and kept, and a message is sent", async () => {
  const { owner, addClient } = await server.createSalon();
  await addClient({ email: "jo@example.com" });
  const app = await openApp({ as: owner });
  await app.tap("Clients");
  await app.tap(/Jo Walker/);
  await app.tap("Add photo");

  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await app.tap("Take a photo");
  await app.tap("Allow the camera");
  expect(openSettings).toHaveBeenCalled();
  expect(launchCameraAsync).not.toHaveBeenCalled();

  const resize = jest.fn();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: "file:///photo.heic", width: 3000, height: 4000 }] });
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({ saveAsync: async () => ({ base64: ONE_PIXEL }) }),
  });
  await app.tap("Take a photo");
  await app.control("Open photo 1");
  expect(resize).toHaveBeenCalledWith({ height: 1280 });

  await app.tap("Message");
  await app.type("Message", "See you soon");
  await app.tap("Send");
  await app.see("notice saved locally");
  const [{ photoIds }] = await owner.records("clients");
  expect((await owner.get(`/images/${photoIds[0]}`)).status).toBe(200);
  await app.phone.close();
});

test("Call opens the dialler on the client's number, and says so when the device has none", async () => {
  const { owner, addClient } = await server.createSalon();
  await addClient({ phone: "(212) 555-0100" });
  const app = await openApp({ as: owner });
  await app.tap("Clients");
  await app.tap(/Jo Walker/);

  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValueOnce().mockRejectedValueOnce(new Error("No app"));
  await app.tap("Call");
  expect(openURL).toHaveBeenCalledWith("tel:+12125550100");
  await app.tap("Call");
  await app.see("This device cannot make calls.");
  await app.phone.close();
});
