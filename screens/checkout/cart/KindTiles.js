import Row from "../../../components/Row.js";
import Tile from "../../../components/Tile.js";
import { LINE_KINDS } from "./lineKinds.js";

export default function KindTiles({ chosen, onChoose }) {
  return (
    <Row even>
      {Object.entries(LINE_KINDS).map(([kind, { icon, title }]) => (
        <Tile key={kind} icon={icon} title={title} filled={kind === chosen} onPress={() => onChoose(kind)} />
      ))}
    </Row>
  );
}
