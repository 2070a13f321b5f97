import { StyleSheet } from "react-native";

import Row from "../../../components/Row.js";
import Tile from "../../../components/Tile.js";
import { space } from "../../../theme/index.js";
import { ADDABLE_KINDS, LINE_KINDS } from "./lineKinds.js";

export default function KindTiles({ chosen, onChoose }) {
  return (
    <Row even style={styles.row}>
      {ADDABLE_KINDS.map((kind) => (
        <Tile
          key={kind}
          icon={LINE_KINDS[kind].icon}
          title={LINE_KINDS[kind].title}
          filled={kind === chosen}
          onPress={() => onChoose(kind)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.tight },
});
