/* global require */
import { NativeModules } from "react-native";

/** Null in Expo Go, which lacks the native module. Importing the library there would stop the app on iOS. */
export const socketLibrary = NativeModules.TcpSockets ? require("react-native-tcp-socket") : null;
