import { colors } from "./colors.js";

export { colors, tones } from "./colors.js";
export { fills, inks } from "./paints.js";
export { fontFiles, fonts, type } from "./type.js";

export const space = { tight: 4, chip: 8, between: 12, card: 16, gutter: 18, section: 24 };

export const radii = { well: 16, field: 18, tile: 20, card: 24, sheet: 26, round: 999 };

export const layout = { touch: 44, field: 56, wideFrom: 768, contentWidth: 640, wideContentWidth: 1100 };

export const shadows = {
  soft: { boxShadow: `0 2px 8px ${colors.shadow}` },
  raised: { boxShadow: `0 -2px 16px ${colors.shadow}` },
};

/** The disc off a screen's top right corner. */
export const cornerDisc = {
  position: "absolute",
  top: -120,
  right: -90,
  width: 260,
  height: 260,
  borderRadius: radii.round,
};
