import { StyleSheet } from "react-native";

import Row from "../../../components/Row.js";
import Tile from "../../../components/Tile.js";
import { METHOD_NAMES } from "../../../domain/checkout/payment/paymentInput.js";
import { space } from "../../../theme/index.js";
import { METHOD_ICONS } from "../../sales/saleWords.js";

const METHODS = ["card_reader", "card_manual", "cash", "check"];

/** The ways to pay. `suggested` is drawn filled. */
export default function MethodTiles({ withReader, suggested, disabled, onChoose }) {
  const methods = METHODS.filter((method) => withReader || method !== "card_reader");
  return (
    <Row even style={styles.row}>
      {methods.map((method) => (
        <Tile
          key={method}
          icon={METHOD_ICONS[method]}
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
