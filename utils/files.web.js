import { getDocumentAsync } from "expo-document-picker";

export async function chooseFile(checkSize) {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets) return null;
  const [{ file, uri }] = assets;
  URL.revokeObjectURL(uri);
  checkSize(file.size);
  return { name: file.name, bytes: await file.arrayBuffer() };
}

export const HAND_OVER = { verb: "Download", icon: "download-outline" };

export async function handOverCsv(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  // The browser reads the file some time after the click.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
