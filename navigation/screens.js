import { attentionScreens } from "../screens/attention/index.js";

/** Every screen above the bottom bar, by route name. Params are strings, since they live in the web address. */
export const stackScreens = {
  ...attentionScreens,
};
