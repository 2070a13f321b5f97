import sharp from "sharp";

import { limits } from "../../domain/core/limits.js";
import { invalid } from "../../domain/core/refusal.js";
import { colors } from "../../theme/colors.js";

// SVG is left out: it is a document, and can be made to take minutes to draw.
const FORMATS = ["jpeg", "png", "webp", "gif", "heif", "tiff"];

const unreadable = () => {
  throw invalid("That file is not an image that can be read. Use a JPEG, PNG or WebP photo.", "image");
};

const describeFile = async (bytes) => sharp(bytes, { limitInputPixels: false }).metadata();

/** An upright JPEG of bounded size. It keeps none of the original's metadata, so no location. */
export async function reencodeImage(bytes) {
  const { format, width, height } = await describeFile(bytes).catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (width * height > limits.imagePixels) {
    throw invalid(`That image is too large. The limit is ${limits.imagePixels / 1e6} megapixels.`, "image");
  }
  return sharp(bytes, { failOn: "truncated" })
    .autoOrient()
    .resize(limits.imageEdge, limits.imageEdge, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: colors.card })
    .jpeg()
    .toBuffer()
    .catch(unreadable);
}
