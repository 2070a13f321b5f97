import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after } from "node:test";

import bwip from "bwip-js";
import sharp from "sharp";

const [WIDTH, HEIGHT] = [640, 480];
const NO_COLOUR = 128;

/** The arguments that make Chromium's camera show a printed UPC-A barcode, with permission already given. */
export async function cameraShowing(code) {
  const label = await bwip.toBuffer({ bcid: "upca", text: code, scale: 3, height: 14, includetext: true });
  const paper = sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: "white" } });
  const picture = await paper
    .composite([{ input: label }])
    .png()
    .toBuffer();
  const brightness = await sharp(picture).extractChannel(0).raw().toBuffer();

  const folder = mkdtempSync(path.join(tmpdir(), "salon-camera-"));
  after(() => rmSync(folder, { recursive: true, force: true }));
  const file = path.join(folder, "barcode.y4m");
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(file, Buffer.concat([header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR)]));
  return [
    "--use-fake-device-for-media-stream",
    "--use-fake-ui-for-media-stream",
    `--use-file-for-fake-video-capture=${file}`,
  ];
}
