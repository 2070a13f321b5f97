import Button from "../../components/Button.js";
import Chip from "../../components/Chip.js";
import Row from "../../components/Row.js";
import Sheet from "../../components/Sheet.js";

/** Picks any set of members. The schedule behind follows each tap. */
export default function FilterSheet({ filter: { team, wanted, choose }, onClose }) {
  function showEveryone() {
    choose([]);
    onClose();
  }

  return (
    <Sheet title="Show only" onClose={onClose}>
      <Row wrap role="group" aria-label="Members">
        {team.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            title={name}
            selected={wanted.includes(id)}
            onPress={() => choose(wanted.includes(id) ? wanted.filter((other) => other !== id) : [...wanted, id])}
          />
        ))}
      </Row>
      <Button title="Done" onPress={onClose} />
      <Button variant="plain" title="Show everyone" onPress={showEveryone} />
    </Sheet>
  );
}
