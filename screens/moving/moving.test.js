import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { openApp, serverForThisFile } from "../../testing/nativeApp.js";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const server = serverForThisFile();

test("a picked file is imported and its copy deleted, and an export reaches the share sheet", async () => {
  const picked = new File(Paths.cache, "picked.csv");
  picked.write("Name,Email\nJo Walker,jo@example.com");
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "old.csv", uri: picked.uri }] });
  const shared = new Promise((resolve) => shareAsync.mockImplementation(resolve));

  const app = await openApp({ as: (await server.createSalon()).owner });
  await app.tap("Clients");
  await app.tap("Import from a file");
  await app.tap(/contact cards/);
  await app.tap("Import 1 client");
  await app.tap("Done");
  expect(picked.exists).toBe(false);

  await app.tap("Back");
  await app.tap("Export");
  await app.tap("Share the file");
  expect(await new File(await shared).text()).toContain("Jo Walker,,jo@example.com");
});
