import { Platform } from "react-native";

import { colors } from "./colors.js";

export { colors, edgeOf, tones } from "./colors.js";
export { borders, fills, inks } from "./paints.js";
export { fontFiles, fonts, type } from "./type.js";

export const space = { tight: 4, chip: 8, between: 12, card: 16, gutter: 18, section: 24 };

export const radii = { well: 16, field: 18, tile: 20, card: 24, sheet: 26, round: 999 };

export const layout = {
  touch: 44,
  field: 56,
  wideFrom: 768,
  contentWidth: 640,
  wideContentWidth: 1100,
  deskFrom: 1000,
  rail: 84,
  panel: 360,
  list: 400,
};

export const shadows = {
  soft: { boxShadow: `0 2px 8px ${colors.shadow}` },
  raised: { boxShadow: `0 -2px 16px ${colors.shadow}` },
};

export const brandGradient = { colors: [colors.primary, colors.pressed], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** Hides a view and keeps its layout. With `display: "none"`, a phone would throw its children away. */
export const unseen = Platform.select({
  web: { visibility: "hidden" },
  default: { opacity: 0, pointerEvents: "none" },
});

/** The disc off a screen's top right corner. */
export const cornerDisc = {
  position: "absolute",
  top: -120,
  right: -90,
  width: 260,
  height: 260,
  borderRadius: radii.round,
};
