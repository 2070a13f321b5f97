import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** The `{ name, bytes }` of a file that the user picks, or null. `checkSize(size)` may refuse it before it is read. */
export async function chooseFile(checkSize) {
  // Any type may be picked, since providers label CSV files in many ways.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  try {
    checkSize(copy.size);
    return { name: assets[0].name, bytes: await copy.arrayBuffer() };
  } finally {
    copy.delete();
  }
}

export const HAND_OVER = { verb: "Share", icon: "share-outline" };

/** Opens the share sheet on a CSV file. Only the latest one stays on the phone, for the app that it was shared with. */
export async function handOverCsv(name, text) {
  const folder = new Directory(Paths.cache, "exports");
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text", dialogTitle: name });
}
