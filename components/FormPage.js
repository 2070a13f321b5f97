import Button from "./Button.js";
import FormProblem from "./FormProblem.js";
import Page from "./Page.js";

/** A Page for a `useForm` form: its error and its one button are pinned at the foot. */
export default function FormPage({ form, submitLabel = "Save", ...props }) {
  const footer = (
    <>
      <FormProblem form={form} />
      <Button title={submitLabel} busy={form.busy} onPress={form.submit} />
    </>
  );
  return <Page footer={footer} {...props} />;
}
