function serverUrlWith(expoConfig, { release }) {
  let serverUrl;
  jest.resetModules();
  jest.doMock("expo-constants", () => ({ expoConfig }));
  jest.replaceProperty(globalThis, "__DEV__", !release);
  try {
    ({ serverUrl } = require("./serverUrl.js"));
  } finally {
    jest.restoreAllMocks();
  }
  return serverUrl;
}

test("a development build finds its server beside Expo's", () => {
  const expoConfig = { hostUri: "192.168.1.20:8081", extra: { serverPort: 4000 } };
  expect(serverUrlWith(expoConfig, { release: false })).toBe("http://192.168.1.20:4000");
});

test("a release uses the address that it was built with, and never guesses one", () => {
  const serverUrl = "https://salon.example.com";
  expect(serverUrlWith({ extra: { serverUrl } }, { release: true })).toBe(serverUrl);
  expect(() => serverUrlWith({ extra: {} }, { release: true })).toThrow("SERVER_URL");
});
