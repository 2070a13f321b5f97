import Constants from "expo-constants";

const { extra, hostUri } = Constants.expoConfig;
if (!extra.serverUrl && !__DEV__) throw new Error("This release was built without SERVER_URL.");

/** A built app is given its server's address. In development, the server runs beside Expo's. */
export const serverUrl = extra.serverUrl ?? `http://${hostUri?.split(":")[0] ?? "localhost"}:${extra.serverPort}`;
