import { isRunningInExpoGo } from "expo";

/** In Expo Go, the words for a feature whose native code it lacks. Null anywhere else. */
export const missingFromExpoGo = (feature) =>
  isRunningInExpoGo() ? `Expo Go has no ${feature}. That needs a development build of this app.` : null;
