const PURPLE = "#9D00FF";
const APP_ID = process.env.APP_ID ?? "com.example.chairside";

// A built app is given its server's HTTPS address. A development build finds the server beside Expo's.
const serverUrl = process.env.SERVER_URL;
if (serverUrl && !serverUrl.startsWith("https://")) throw new Error("SERVER_URL must start with https://.");

const camera = "The camera scans product barcodes, and takes photos for a client's record, a message or your listing.";

export default {
  name: "Chairside",
  slug: "chairside",
  version: "0.2.0",
  icon: "./assets/icon.png",
  // Phones stay upright. Tablets turn, since iPadOS and Android 16 ignore this.
  orientation: "portrait",
  userInterfaceStyle: "light",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: serverUrl ? [`webcredentials:${new URL(serverUrl).hostname}`] : [],
    infoPlist: {
      NSLocalNetworkUsageDescription: "The local network connects to your card terminal.",
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !serverUrl },
    },
  },
  android: {
    package: APP_ID,
    // The cache holds clients' details, and a restored queue would be out of date.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: PURPLE,
    },
    blockedPermissions: ["SYSTEM_ALERT_WINDOW", "RECORD_AUDIO", "VIBRATE"].map((name) => `android.permission.${name}`),
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/icon.png", themeColor: PURPLE },
  plugins: [
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 240, backgroundColor: PURPLE }],
    ["expo-camera", { cameraPermission: camera, microphonePermission: false, recordAudioAndroid: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: camera,
        photosPermission: "Photos that you choose are added to a client's record, a message or your listing.",
        microphonePermission: false,
      },
    ],
    [
      "expo-calendar",
      {
        calendarPermission: "Busy times in your calendar are blocked on your schedule. Titles never leave this phone.",
        remindersPermission: false,
      },
    ],
    [
      "react-native-ble-plx",
      { neverForLocation: true, bluetoothAlwaysPermission: "Bluetooth connects to your card reader." },
    ],
    // The passkey library asks iOS about Face ID before each use.
    ["expo-secure-store", { faceIDPermission: "Face ID confirms that it is you signing in with a passkey." }],
    "./plugins/withLargerStorage.cjs",
  ],
  experiments: { reactCompiler: true },
  extra: { serverUrl, serverPort: process.env.PORT ?? 4000 },
};
