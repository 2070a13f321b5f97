import Text from "./Text.js";

/** The words on a button, chip, tile or pill. They grow less than the rest, so that pinned controls leave room to read. */
export default function ControlText(props) {
  return <Text maxFontSizeMultiplier={1.5} {...props} />;
}
