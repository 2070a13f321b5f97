import { Linking } from "react-native";

/** Opens this app's page in the system's settings, where a denied permission can be given. */
export const openSettings = () => Linking.openSettings();
