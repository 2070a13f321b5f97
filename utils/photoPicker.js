import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";

import { limits } from "../domain/core/limits.js";
import { invalid, Refusal } from "../domain/core/refusal.js";

const JPEG_QUALITY = 0.7;

async function shrink({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > limits.imageEdge)
    context.resize({ [width > height ? "width" : "height"]: limits.imageEdge });
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })).base64;
}

/** A photo from "camera" or "library", shrunk, as a JPEG in base64. Gives null when none was chosen. */
export async function choosePhoto(source) {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
    throw new Refusal(403, "camera_denied", "Allow the camera in Settings to take photos.");
  }
  try {
    const { assets } = await (source === "camera" ? launchCameraAsync : launchImageLibraryAsync)({
      mediaTypes: "images",
    });
    return assets ? await shrink(assets[0]) : null;
  } catch {
    throw invalid(
      source === "camera"
        ? "The camera gave no photo. Try again, or choose one from the library."
        : "That file is not an image that can be read. Choose a photo.",
    );
  }
}
