import RowGroup from "./RowGroup.js";
import SwitchRow from "./SwitchRow.js";

/** The list with an item taken out, or else added at its end. */
export const toggled = (list, item) => (list.includes(item) ? list.filter((other) => other !== item) : [...list, item]);

/** A switch for each of `records`, below any children. `value` is the ids of those that are on. */
export default function SwitchList({ title, records, value, onChange, children }) {
  return (
    <RowGroup title={title}>
      {children}
      {records.map(({ id, name }) => (
        <SwitchRow key={id} title={name} value={value.includes(id)} onChange={() => onChange(toggled(value, id))} />
      ))}
    </RowGroup>
  );
}
