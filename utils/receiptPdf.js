import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

/** Makes a PDF of a page and opens the system's share sheet, which can also print or save it. */
export async function shareAsPdf(html, title) {
  const { uri } = await printToFileAsync({ html });
  await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf", dialogTitle: title });
}
