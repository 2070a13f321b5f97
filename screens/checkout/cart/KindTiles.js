import { StyleSheet } from "react-native";

import Row from "../../../components/Row.js";
import Tile from "../../../components/Tile.js";
import { usePaneWidth } from "../../../hooks/usePane.js";
import { space } from "../../../theme/index.js";
import { ADDABLE_KINDS, LINE_KINDS } from "./lineKinds.js";

// Narrower than this, five abreast would break their words.
const ONE_ROW_FROM = 375;

export default function KindTiles({ chosen, onChoose }) {
  const rows = usePaneWidth() < ONE_ROW_FROM ? [ADDABLE_KINDS.slice(0, 2), ADDABLE_KINDS.slice(2)] : [ADDABLE_KINDS];
  return rows.map((kinds) => (
    <Row key={kinds[0]} even style={styles.row}>
      {kinds.map((kind) => (
        <Tile
          key={kind}
          icon={LINE_KINDS[kind].icon}
          title={LINE_KINDS[kind].title}
          filled={kind === chosen}
          onPress={() => onChoose(kind)}
        />
      ))}
    </Row>
  ));
}

const styles = StyleSheet.create({
  row: { gap: space.tight },
});
