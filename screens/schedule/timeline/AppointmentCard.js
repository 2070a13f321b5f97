import equal from "fast-deep-equal/es6/index.js";
import { memo } from "react";
import { StyleSheet, Text, View } from "react-native";

import { glyphFont, glyphOf } from "../../../components/Icon.js";
import { useTarget } from "../../../components/TapSurface.js";
import { colors, edgeOf, fonts, inks, tones } from "../../../theme/index.js";
import { hasArrived, lookOf, spokenMarks } from "../entryMarks.js";
import { faceOf, widthOfSigns } from "./cardFace.js";
import { CORNER, frameOf, LINE, MARGIN, MOST_TEXT_SCALE } from "./metrics.js";

// What a card's borders and padding take from its width and height.
const ACROSS = 10;
const DOWN = 5;

const paintsFor = (sign, name = colors.text, details = colors.secondary, urgent = colors.dangerText) => ({
  sign: inks[sign],
  name: inks[name],
  details: inks[details],
  urgent: inks[urgent],
});
const ON_TONE = Object.fromEntries(Object.entries(tones).map(([name, { text }]) => [name, paintsFor(text)]));
const ON_SOLID = paintsFor(colors.onPrimary, colors.onPrimary, colors.onPrimary, tones.warning.fill);

const percent = (share) => `${(share * 100).toFixed(3)}%`;

function spoken({ entry, isFinish }) {
  const what = isFinish ? ["Finish"] : [entry.serviceName, ...spokenMarks(entry)];
  const where = [`with ${entry.staffName}`, entry.roomName && `in ${entry.roomName}`].filter(Boolean);
  return [entry.clientName, ...what, entry.times, ...where, lookOf(entry).title].join(", ");
}

/**
 * Two views and two texts, with no handler of its own: a day has a hundred of these. It takes plain values, and its
 * sides as shares of the column, so that a new day or a narrower column redraws only the parts that differ.
 */
function DrawnCard({ path, label, tone, isSolid, top, height, left, right, lines, indent, isNarrow, ...face }) {
  const { time, name, details, word, urgent, icons } = face;
  const paints = isSolid ? ON_SOLID : ON_TONE[tone];
  const frame = { top, height, left: percent(left), right: percent(right) };
  const target = useTarget(path, label);

  return (
    <View style={[styles.card, isSolid ? styles.solid : grounds[tone], frame]}>
      <Text
        aria-hidden
        numberOfLines={isNarrow ? 1 : lines}
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        style={[styles.words, paints.details, indent > 0 && { marginRight: indent }]}
      >
        <Text style={paints.sign}>{time}</Text>
        <Text style={[styles.name, paints.name]}>{name}</Text>
        {details}
      </Text>
      <Text
        aria-hidden
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        style={[styles.signs, isNarrow ? styles.under : styles.corner, paints.sign]}
      >
        {word ? <Text style={styles.words}>{`${word} `}</Text> : null}
        {urgent ? <Text style={paints.urgent}>{urgent}</Text> : null}
        {icons}
      </Text>
      {/* Over the words rather than round them, since it is read out in full and they abbreviate. */}
      <View {...target} style={StyleSheet.absoluteFill} />
    </View>
  );
}

function AppointmentCard({ card, path, columnWidth, textScale }) {
  const { entry, isFinish, left = 0, width: share = 1 } = card;
  const { top, height, width } = frameOf(card, columnWidth);
  const lines = Math.max(1, Math.floor((height - DOWN) / (LINE * textScale)));
  const face = faceOf(card, (width - ACROSS) / textScale, lines);

  return (
    <DrawnCard
      {...{ ...face, path, top, height, left, lines }}
      right={1 - left - share}
      label={spoken(card)}
      tone={lookOf(entry).tone}
      isSolid={hasArrived(entry) && !isFinish}
      indent={lines === 1 && !face.isNarrow ? widthOfSigns(face) * textScale : 0}
      urgent={face.urgent.map(glyphOf).join("")}
      icons={face.icons.map(glyphOf).join("")}
    />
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
    marginHorizontal: MARGIN,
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
