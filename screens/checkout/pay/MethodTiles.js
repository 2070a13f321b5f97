import { StyleSheet } from "react-native";

import Row from "../../../components/Row.js";
import Tile from "../../../components/Tile.js";
import { METHOD_NAMES } from "../../../domain/checkout/paymentInput.js";
import { space } from "../../../theme/index.js";

const ICONS = {
  card_reader: "bluetooth-outline",
  card_manual: "card-outline",
  cash: "cash-outline",
  check: "document-text-outline",
};

/** The ways to pay. `suggested` is drawn filled. */
export default function MethodTiles({ withReader, suggested, disabled, onChoose }) {
  const methods = Object.keys(ICONS).filter((method) => withReader || method !== "card_reader");
  return (
    <Row even style={styles.row}>
      {methods.map((method) => (
        <Tile
          key={method}
          icon={ICONS[method]}
          title={METHOD_NAMES[method]}
          filled={method === suggested}
          disabled={disabled}
          onPress={() => onChoose(method)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.tight },
});
