// No imports here: the server's public pages use these too.

export const colors = {
  primary: "#9D00FF",
  pressed: "#7B00CC",
  deep: "#5C0099",
  page: "#FBF7FF",
  card: "#FFFFFF",
  hairline: "#F3E8FF",
  outline: "#E6D3FA",
  tint: "#F4E9FF",
  pink: "#F7AEF8",
  text: "#1A1A1A",
  secondary: "#5F5F5F",
  fieldBorder: "#8F8F8F",
  danger: "#DD223D",
  dangerText: "#B91C1C",
  onPrimary: "#FFFFFF",
  scrim: "#1A1A1A80",
  shadow: "#9D00FF1A",
  closed: "#5C00990D",
  glint: "#FFFFFF14",
};

/** Text on a fill. Grey stands only for time that is blocked off. */
export const tones = {
  brand: { text: "#7B00CC", fill: "#F4E9FF" },
  warning: { text: "#92400E", fill: "#FEF3C7" },
  success: { text: "#047857", fill: "#ECFDF5" },
  danger: { text: "#B91C1C", fill: "#FEE2E2" },
  pink: { text: "#BE185D", fill: "#FFE1F0" },
  blocked: { text: "#4B5563", fill: "#F3F4F6" },
};

/** The faint border around a fill of this tone. */
export const edgeOf = (tone) => `${tone.text}40`;
