import { hash } from "node:crypto";
import { copyFile, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";

import sharp from "sharp";

import appConfig from "../app.config.js";
import { colors } from "../theme/colors.js";
import { filesUnder } from "./run.js";

// Makes Expo's web export installable, able to open offline, and small on the wire.

const WEB = "dist/web";
const ICON_SIZES = [192, 512];
const WORKBOX = ["core", "routing", "strategies", "precaching"];

const { resolve } = createRequire(import.meta.url);

async function addManifest() {
  const icons = ICON_SIZES.map((size) => ({ src: `/icon-${size}.png`, sizes: `${size}x${size}`, type: "image/png" }));
  await Promise.all(
    ICON_SIZES.map((size, at) =>
      sharp(appConfig.icon)
        .resize(size)
        .toFile(WEB + icons[at].src),
    ),
  );
  const manifest = {
    name: appConfig.name,
    start_url: "/",
    display: "standalone",
    theme_color: colors.primary,
    background_color: colors.page,
    icons,
  };
  await writeFile(`${WEB}/manifest.webmanifest`, JSON.stringify(manifest));
  const links = `<link rel="manifest" href="/manifest.webmanifest"><link rel="apple-touch-icon" href="${icons[0].src}">`;
  const page = await readFile(`${WEB}/index.html`, "utf8");
  await writeFile(`${WEB}/index.html`, page.replace("</head>", `${links}</head>`));
}

async function addServiceWorker() {
  const files = await Promise.all(
    filesUnder(WEB).map(async (file) => ({
      url: `/${path.relative(WEB, file).replaceAll(path.sep, "/")}`,
      revision: hash("sha1", await readFile(file)),
    })),
  );
  const read = (file) => readFile(resolve(file), "utf8");
  const workbox = await Promise.all(WORKBOX.map((part) => read(`workbox-${part}/build/workbox-${part}.prod.js`)));
  const parts = [...workbox, `const FILES = ${JSON.stringify(files)};`, await read("./serviceWorker.js")];
  await writeFile(`${WEB}/service-worker.js`, parts.join("\n"));
}

async function compress(file) {
  const bytes = await readFile(file);
  // Brotli's top levels take ten times as long, for a file a tenth smaller.
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 8 };
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes));
}

// Left alone, expo-camera would fetch its barcode reader from a CDN.
await copyFile(resolve("zxing-wasm/reader/zxing_reader.wasm"), `${WEB}/barcode-reader.wasm`);
await addManifest();
await addServiceWorker();
await Promise.all(
  filesUnder(WEB)
    .filter((file) => /\.(js|ttf|wasm)$/.test(file))
    .map(compress),
);
