import Card from "../../components/Card.js";
import ChipChoice from "../../components/ChipChoice.js";
import Field from "../../components/Field.js";
import Notice from "../../components/Notice.js";
import SelectField from "../../components/SelectField.js";
import { tagsInUse } from "../../domain/clients/tags.js";
import { countOf } from "../../domain/core/words.js";
import { useQuery } from "../../hooks/useRecords.js";

const TYPES = [
  { value: "all", title: "All" },
  { value: "lastVisit", title: "Last visit" },
  { value: "tag", title: "Tag" },
];

function TagChoice(props) {
  const tags = useQuery(tagsInUse);
  if (!tags.length) return <Notice message="No client has a tag yet. Add tags when you edit a client." />;
  return <SelectField label="Clients tagged" options={tags.map((tag) => ({ value: tag, title: tag }))} {...props} />;
}

export default function AudienceCard({ value: audience, onChange, error, reach, channel }) {
  const part = (name) => ({ value: audience[name], onChange: (value) => onChange({ ...audience, [name]: value }) });
  const contact = channel === "email" ? "an email address" : "a phone number";
  return (
    <Card title="Audience">
      <ChipChoice label="Audience" options={TYPES} {...part("type")} />
      {audience.type === "lastVisit" && (
        <Field label="Last visit older than" kind="number" suffix="days" maxLength={4} {...part("days")} />
      )}
      {audience.type === "tag" && <TagChoice {...part("tag")} />}
      <Notice tone="danger" message={error} />
      <Notice
        tone={reach ? "brand" : "warning"}
        icon="people-outline"
        message={`Reaches ${countOf(reach, "client")} with marketing consent and ${contact}.`}
      />
    </Card>
  );
}
