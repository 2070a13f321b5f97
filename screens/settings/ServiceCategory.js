import Card from "../../components/Card.js";
import ChipChoice from "../../components/ChipChoice.js";
import Field from "../../components/Field.js";
import { activeServices, byCategory } from "../../domain/business/queries.js";
import { useQuery } from "../../hooks/useRecords.js";

/** A service's category: one that is in use, or a new one. */
export default function ServiceCategory({ value, onChange, error }) {
  const options = byCategory(useQuery(activeServices))
    .filter(({ category }) => category)
    .map(({ category }) => ({ value: category, title: category }));
  return (
    <Card>
      <Field label="Category" placeholder="Optional, such as Hair" value={value} onChange={onChange} error={error} />
      {options.length > 0 && (
        <ChipChoice label="Categories in use" options={options} value={value} onChange={onChange} />
      )}
    </Card>
  );
}
