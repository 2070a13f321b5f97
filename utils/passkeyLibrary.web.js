import * as passkeys from "react-native-passkeys";

export const loadPasskeyLibrary = () => passkeys;
