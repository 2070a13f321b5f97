import { act, waitFor } from "@testing-library/react-native";
import { CameraView, useCameraPermissions } from "expo-camera";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";

import { addShampoo } from "../../server/testing/checkoutFixtures.js";
import { openApp, serverForThisFile } from "../../testing/nativeApp.js";

jest.mock("expo-camera", () => ({ CameraView: () => null, useCameraPermissions: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn(async () => ({ uri: "file:///receipt.pdf" })) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

const server = serverForThisFile();
const setCameraAllowed = (granted) => useCameraPermissions.mockReturnValue([{ granted }, jest.fn(), jest.fn()]);

test("a denied camera links to Settings; once allowed, a scan is sold and its receipt shared as a PDF", async () => {
  const salon = await server.createSalon();
  const { barcode } = await addShampoo(salon);
  const app = await openApp({ as: salon.owner });
  await app.tap(/^Add$/);
  await app.tap("New sale");

  setCameraAllowed(false);
  await app.tap("Scan a barcode");
  await app.tap("Open Settings");
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  await app.tap("Done");

  setCameraAllowed(true);
  await app.tap("Scan a barcode");
  const { onBarcodeScanned } = (await waitFor(() => app.screen.UNSAFE_getByType(CameraView))).props;
  // A code in view is reported again and again. iOS reports UPC-A as 13 digits.
  await act(async () => [1, 2, 3].forEach(() => onBarcodeScanned({ data: `0${barcode}` })));
  await app.tap("Done · $21.60");
  await app.tap("Cash");
  await app.tap("Take $21.60");
  await app.see("Receipt 1");

  await app.tap("PDF or print");
  expect(printToFileAsync.mock.calls[0][0].html).toMatch(/Receipt 1[^]*Shampoo[^]*\$21\.60/);
  expect(shareAsync).toHaveBeenCalledWith(
    "file:///receipt.pdf",
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
}, 240_000);
