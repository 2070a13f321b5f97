/* global require */
import { requireOptionalNativeModule } from "expo";

/** Null in Expo Go, which lacks the native module. Importing the library there would stop the app. */
export const loadPasskeyLibrary = () =>
  requireOptionalNativeModule("ReactNativePasskeys") && require("react-native-passkeys");
