import Button from "../../components/Button.js";
import Field from "../../components/Field.js";
import Notice from "../../components/Notice.js";
import Sheet from "../../components/Sheet.js";
import { useForm } from "../../hooks/useForm.js";
import { phone } from "../../store/phone.js";

// What was typed and not saved, by review, so that closing the sheet loses nothing.
const unsaved = new Map();

function ReplyForm({ review: { id, reply }, onDone }) {
  async function onSubmit(values) {
    await phone.dispatch("review.reply", { id, ...values });
    unsaved.delete(id);
    onDone();
  }
  const form = useForm({ reply: unsaved.get(id) ?? reply ?? "" }, { onSubmit });

  function type(text) {
    unsaved.set(id, text);
    form.set("reply", text);
  }

  return (
    <>
      <Field
        label="Your reply"
        multiline
        hint="Anyone can read it on your booking page."
        {...form.field("reply")}
        onChange={type}
      />
      <Notice tone="danger" message={form.error} />
      <Button title="Save reply" busy={form.busy} onPress={form.submit} />
    </>
  );
}

export default function ReplySheet({ review, onClose }) {
  return (
    <Sheet title={`Reply to ${review.author}`} onClose={onClose}>
      <ReplyForm review={review} onDone={onClose} />
    </Sheet>
  );
}
