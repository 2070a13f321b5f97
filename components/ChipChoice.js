import Chip from "./Chip.js";
import Row from "./Row.js";

/** One of a few `options`, each `{ value, title, count? }`. */
export default function ChipChoice({ label, options, value, onChange }) {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={{ maxWidth: "100%" }}>
      {options.map(({ value: option, ...chip }) => (
        <Chip key={String(option)} selected={option === value} onPress={() => onChange(option)} {...chip} />
      ))}
    </Row>
  );
}
