import { StyleSheet } from "react-native";

import { colors, tones } from "./colors.js";

// A style made ahead is far quicker to draw than one made in a render.

const palette = ["transparent", ...Object.values(colors), ...Object.values(tones).flatMap(Object.values)];
const stylesFor = (property) =>
  StyleSheet.create(Object.fromEntries(palette.map((color) => [color, { [property]: color }])));

/** The style that writes in each of the theme's colours. */
export const inks = stylesFor("color");

/** The style that fills with each. */
export const fills = stylesFor("backgroundColor");

/** The style that draws a border in each. */
export const borders = stylesFor("borderColor");
