import { createRequire } from "node:module";
import path from "node:path";

import staticFiles from "@fastify/static";

// The copy that expo-camera depends on, so that it always matches the script in the web build.
const READER = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");

/** Serves the WebAssembly that reads barcodes in a browser. */
export async function barcodeReaderRoutes(app) {
  await app.register(staticFiles, { root: path.dirname(READER), serve: false });
  app.get("/barcode-reader.wasm", { config: { access: "public" } }, (request, reply) =>
    reply.sendFile(path.basename(READER)),
  );
}
