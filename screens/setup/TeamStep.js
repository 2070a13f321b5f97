import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Field from "../../components/Field.js";

export default function TeamStep({ form }) {
  const { value: people, onChange } = form.field("invitations");
  const edit = (person, field) => (typed) =>
    onChange(people.map((other) => (other === person ? { ...person, [field]: typed } : other)));

  return (
    <>
      {people.map((person, index) => (
        <Card key={index}>
          <Field label="Name" kind="name" value={person.name} onChange={edit(person, "name")} />
          <Field label="Email" kind="email" value={person.email} onChange={edit(person, "email")} />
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
