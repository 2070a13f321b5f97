import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import SelectField from "../../components/SelectField.js";
import Text from "../../components/Text.js";
import { byName } from "../../domain/business/queries.js";
import { countOf } from "../../domain/core/words.js";
import { useRecords } from "../../hooks/useRecords.js";

const SKIP = { value: undefined, title: "Skip these rows" };
const KINDS = {
  staff: {
    title: "Who is it with?",
    noun: "member",
    standIn: "staffId",
    more: [SKIP],
    hint: "Match each to a member. To add someone, invite them under Settings first.",
  },
  services: {
    title: "Which service is it?",
    noun: "service",
    standIn: "serviceId",
    more: [SKIP, { value: "new", title: "Add as a new service" }],
  },
};

function Matches({ kind, report: { unknown = [], unnamed = [] }, choices, onChoose }) {
  const { title, noun, standIn, more, hint } = KINDS[kind];
  const own = [...useRecords(kind)].sort(byName).map(({ id, name }) => ({ value: id, title: name }));
  const names = unknown.filter((name) => name.kind === kind);
  if (!names.length && !unnamed.includes(kind)) return null;

  const open = names.filter(({ key }) => !choices.matches?.[key]);
  const answer = (some, value) =>
    onChoose({ matches: { ...choices.matches, ...Object.fromEntries(some.map(({ key }) => [key, value])) } });
  return (
    <Card title={title}>
      {hint && names.length > 0 && <Text variant="caption">{hint}</Text>}
      {unnamed.includes(kind) && (
        <SelectField
          label={`Rows that name no ${noun}`}
          options={[SKIP, ...own]}
          value={choices[standIn]}
          onChange={(id) => onChoose({ [standIn]: id })}
        />
      )}
      {names.map((name) => (
        <SelectField
          key={name.key}
          label={`${name.name} (${countOf(name.rows, "row")})`}
          options={[...more, ...own]}
          value={choices.matches?.[name.key]}
          onChange={(value) => answer([name], value)}
        />
      ))}
      {kind === "services" && open.length > 1 && (
        <Button
          compact
          variant="secondary"
          title={`Add all ${open.length} as new services`}
          onPress={() => answer(open, "new")}
        />
      )}
    </Card>
  );
}

/** Asks about the members and services that a file names and the business lacks, and about rows that name none. */
export default function NameMatches(props) {
  return Object.keys(KINDS).map((kind) => <Matches key={kind} kind={kind} {...props} />);
}
