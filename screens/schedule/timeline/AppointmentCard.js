import equal from "fast-deep-equal/es6/index.js";
import { memo } from "react";
import { StyleSheet, Text, View } from "react-native";

import { glyphFont, glyphOf } from "../../../components/Icon.js";
import { useTarget } from "../../../components/TapSurface.js";
import { colors, edgeOf, fonts, inks, tones } from "../../../theme/index.js";
import { hasArrived, lookOf, spokenMarks } from "../entryMarks.js";
import { faceOf, widthOfSigns } from "./cardFace.js";
import { CORNER, frameOf, LINE, MOST_TEXT_SCALE } from "./metrics.js";

// What a card's borders and padding take from its width and height.
const ACROSS = 10;
const DOWN = 5;

const paintsFor = (sign, name = colors.text, details = colors.secondary, urgent = colors.dangerText) => ({
  sign: inks[sign],
  name: inks[name],
  details: inks[details],
  urgent: inks[urgent],
});
const ON_SOLID = paintsFor(colors.onPrimary, colors.onPrimary, colors.onPrimary, tones.warning.fill);

function spoken({ entry, isFinish }) {
  const what = isFinish ? ["Finish"] : [entry.serviceName, ...spokenMarks(entry)];
  const where = [`with ${entry.staffName}`, entry.roomName && `in ${entry.roomName}`].filter(Boolean);
  return [entry.clientName, ...what, entry.times, ...where, lookOf(entry).title].join(", ");
}

/** Two views and two texts, with no handler of its own: a day has a hundred of these. */
function AppointmentCard({ card, path, columnWidth, textScale }) {
  const { tone } = lookOf(card.entry);
  const isSolid = hasArrived(card.entry) && !card.isFinish;
  const paints = isSolid ? ON_SOLID : paintsFor(tones[tone].text);
  const frame = frameOf(card, columnWidth);
  const lines = Math.max(1, Math.floor((frame.height - DOWN) / (LINE * textScale)));
  const face = faceOf(card, (frame.width - ACROSS) / textScale, lines);

  return (
    <View style={[styles.card, isSolid ? styles.solid : grounds[tone], frame]}>
      <Text
        aria-hidden
        numberOfLines={face.isNarrow ? 1 : lines}
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        style={[
          styles.words,
          paints.details,
          lines === 1 && !face.isNarrow && { marginRight: widthOfSigns(face) * textScale },
        ]}
      >
        <Text style={paints.sign}>{face.time}</Text>
        <Text style={[styles.name, paints.name]}>{face.name}</Text>
        {face.details}
      </Text>
      <Text
        aria-hidden
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        style={[styles.signs, face.isNarrow ? styles.under : styles.corner, paints.sign]}
      >
        {face.word ? <Text style={styles.words}>{`${face.word} `}</Text> : null}
        {face.urgent.length > 0 && <Text style={paints.urgent}>{face.urgent.map(glyphOf).join("")}</Text>}
        {face.icons.map(glyphOf).join("")}
      </Text>
      {/* Over the words rather than round them, since it is read out in full and they abbreviate. */}
      <View {...useTarget(path, spoken(card))} style={StyleSheet.absoluteFill} />
    </View>
  );
}

export default memo(AppointmentCard, equal);

const grounds = StyleSheet.create(
  Object.fromEntries(
    Object.entries(tones).map(([name, tone]) => [
      name,
      { backgroundColor: tone.fill, borderColor: edgeOf(tone), borderLeftColor: tone.text },
    ]),
  ),
);

const styles = StyleSheet.create({
  card: {
    position: "absolute",
    overflow: "hidden",
    paddingTop: 3,
    paddingLeft: 4,
    paddingRight: 1,
    borderRadius: CORNER,
    borderWidth: 1,
    borderLeftWidth: 3,
  },
  solid: { backgroundColor: colors.pressed, borderColor: colors.pressed, borderLeftColor: colors.deep },
  words: {
    flexShrink: 0,
    fontFamily: fonts.regular,
    fontSize: 11,
    lineHeight: LINE,
    letterSpacing: 0,
    textAlign: "left",
    pointerEvents: "none",
  },
  name: { fontFamily: fonts.semibold, fontSize: 12 },
  signs: { ...glyphFont, fontSize: 12, lineHeight: LINE, letterSpacing: 1, pointerEvents: "none" },
  corner: { position: "absolute", top: 3, right: 2 },
  under: { marginTop: 4, textAlign: "left" },
});
