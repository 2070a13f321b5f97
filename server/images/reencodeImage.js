import sharp from "sharp";

import { limits } from "../../domain/core/limits.js";
import { invalid } from "../../domain/core/refusal.js";
import { colors } from "../../theme/colors.js";
import { createTurns } from "../createTurns.js";

const DECODING_BYTES = 80e6;
// The app's own uploads are within this, and do not wait behind a client's whole photo.
const SMALL_PIXELS = 4e6;

const sampleBytes = ({ depth }) => ({ uchar: 1, ushort: 2 })[depth] ?? 8;

// What a pixel costs to decode. Plain JPEG and PNG are read a few rows at a time, and the rest whole.
// SVG is left out: it is a document, and can be made to take minutes to draw.
const BYTES_PER_PIXEL = {
  jpeg: ({ isProgressive, channels, chromaSubsampling }) =>
    isProgressive ? channels * (chromaSubsampling.startsWith("4:2:0") ? 1 : 2) : 0,
  png: (image) => (image.channels * sampleBytes(image)) / (image.isProgressive ? 1 : 4),
  webp: () => 6,
  gif: () => 8,
  heif: (image) => 12 * sampleBytes(image),
  tiff: (image) => 3 * image.channels * sampleBytes(image),
};

// No image is read twice, and each further thread keeps buffers of its own.
sharp.cache(false);
sharp.concurrency(1);

const takeTurn = createTurns();

const unreadable = () => {
  throw invalid("That file is not an image that can be read. Use a JPEG, PNG or WebP photo.", "image");
};

const tooLarge = (limit) => invalid(`That image is too large. The limit is ${limit}.`, "image");

const describeFile = async (bytes) => sharp(bytes, { limitInputPixels: false }).metadata();

function checkSize(image) {
  const { format, width, height } = image;
  if (width * height > limits.imagePixels) throw tooLarge(`${limits.imagePixels / 1e6} megapixels`);
  if (Math.max(width, height) > limits.imageSide) throw tooLarge(`${limits.imageSide} pixels a side`);
  const affordable = DECODING_BYTES / BYTES_PER_PIXEL[format](image);
  if (width * height > affordable) {
    throw tooLarge(`${Math.floor(affordable / 1e6)} megapixels for this kind of file, so send it as an ordinary JPEG`);
  }
}

/** An upright JPEG of bounded size. It keeps none of the original's metadata, so no location. */
export async function reencodeImage(bytes) {
  const image = await describeFile(bytes).catch(unreadable);
  if (!Object.hasOwn(BYTES_PER_PIXEL, image.format)) unreadable();
  checkSize(image);
  return takeTurn(image.width * image.height > SMALL_PIXELS ? "large" : "small", () =>
    sharp(bytes, { failOn: "truncated" })
      .timeout({ seconds: 30 })
      .autoOrient()
      .resize(limits.imageEdge, limits.imageEdge, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: colors.card })
      .jpeg()
      .toBuffer()
      .catch(unreadable),
  );
}
