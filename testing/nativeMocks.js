// The native modules that the whole app needs, faked at their lowest layer. A test may mock more.
import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));

// Android's picker dialogs. One stays open, and a test answers through the picker's own props.
const mockDialog = () => ({
  open: jest.fn(() => new Promise(() => {})),
  dismiss: jest.fn(async () => true),
});
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => mockDialog());
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker", () => mockDialog());
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker", () => mockDialog());
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => mockDialog());

// The preset passes for Expo Go, and the app is tested as its own build.
jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-font", () => ({ useFonts: () => [true], isLoaded: () => true, loadAsync: async () => {} }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ regionCode: "US", currencyCode: "USD" }],
  getCalendars: () => [{ timeZone: "America/New_York" }],
}));
jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
jest.mock("expo-calendar", () => ({
  EntityTypes: { EVENT: "event" },
  requestCalendarPermissions: jest.fn(async () => ({ granted: false })),
  getCalendarPermissions: jest.fn(async () => ({ granted: false })),
  getCalendars: jest.fn(async () => []),
  listEvents: jest.fn(async () => []),
}));

// The test renderer has no native views, so every sheet warns that it cannot find its own.
const warn = console.warn;
console.warn = (message, ...rest) => /scrollable node handle/.test(message) || warn(message, ...rest);
