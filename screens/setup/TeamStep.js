import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import { invitationFaults } from "../../domain/administration/invitationRows.js";
import { usePhoneState } from "../../hooks/usePhoneState.js";

export default function TeamStep({ form }) {
  const { value: people, onChange } = form.field("invitations");
  const ownEmail = usePhoneState((state) => state.user?.email);
  const faults = form.error ? invitationFaults(people, ownEmail) : [];
  const edit = (person, field) => (typed) =>
    onChange(people.map((other) => (other === person ? { ...person, [field]: typed } : other)));

  return (
    <>
      {people.map((person, index) => (
        <Card key={index} title={people.length > 1 ? `Person ${index + 1}` : null}>
          <Field
            label="Name"
            kind="name"
            value={person.name}
            error={faults[index]?.name}
            onChange={edit(person, "name")}
          />
          <Field
            label="Email"
            kind="email"
            value={person.email}
            error={faults[index]?.email}
            onChange={edit(person, "email")}
          />
        </Card>
      ))}
      <Button
        variant="plain"
        icon="add"
        title="Invite another"
        onPress={() => onChange([...people, { name: "", email: "" }])}
      />
    </>
  );
}
