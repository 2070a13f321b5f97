import { Platform } from "react-native";

import { stackScreens } from "./screens.js";

const underApp = (names) => Object.fromEntries(names.map((name) => [name, `app/${name}`]));

/** In a browser each screen has an address, so Back and reload work. */
export const linking = {
  enabled: Platform.OS === "web",
  prefixes: [],
  config: {
    initialRouteName: "Home",
    screens: {
      Home: { screens: underApp(["Schedule", "Clients", "Messages", "More"]) },
      ...underApp(Object.keys(stackScreens)),
    },
  },
};
