import * as SecureStore from "expo-secure-store";

const KEY = "session";

/** The signed-in `{ token, user }`, in the phone's keychain. */
export const vault = {
  read: async () => JSON.parse((await SecureStore.getItemAsync(KEY)) ?? "null"),
  write: (session) => SecureStore.setItemAsync(KEY, JSON.stringify(session)),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
