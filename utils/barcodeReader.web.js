import { prepareZXingModule } from "barcode-detector";

import { serverUrl } from "./serverUrl";

const overrides = { locateFile: () => `${serverUrl}/barcode-reader.wasm` };

/** Points expo-camera's reader at our own server. Left alone, it would be fetched from a CDN. */
export function prepareBarcodeReader() {
  prepareZXingModule({ overrides });
}
