import Button from "./Button.js";
import Notice from "./Notice.js";
import Page from "./Page.js";

/** A Page for a `useForm` form: its error and its one button are pinned at the foot. */
export default function FormPage({ form, submitLabel = "Save", ...props }) {
  const footer = (
    <>
      <Notice tone="danger" message={form.error} />
      <Button title={submitLabel} busy={form.busy} onPress={form.submit} />
    </>
  );
  return <Page footer={footer} {...props} />;
}
