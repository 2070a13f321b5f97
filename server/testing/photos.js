import sharp from "sharp";

import { newId } from "./testClient.js";

/** A JPEG as a phone's camera writes it: stored on its side, and saying where it was taken. */
export const cameraPhoto = ({ width = 2000, height = 1000 } = {}) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "40/1 42/1 46/1" } })
    .jpeg()
    .toBuffer();

/** Uploads an image as a test client's user, and gives its id. */
export const uploadPhoto = async (user) =>
  (await user.change("image.add", { id: newId(), base64: (await cameraPhoto()).toString("base64") })).id;
