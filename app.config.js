export default {
  name: "Chairside",
  slug: "chairside",
  version: "0.1.0",
  userInterfaceStyle: "light",
  ios: { bundleIdentifier: "com.example.chairside", supportsTablet: true },
  android: { package: "com.example.chairside" },
  web: { bundler: "metro", output: "single" },
  extra: { serverUrl: process.env.SERVER_URL, serverPort: process.env.PORT ?? 4000 },
};
