import Row from "../../../components/Row.js";
import Tile from "../../../components/Tile.js";
import { METHOD_NAMES } from "../../../domain/checkout/paymentInput.js";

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
    <Row even>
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
