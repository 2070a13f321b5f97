import Notice from "./Notice.js";

/** Why a form was not saved, for beside its pinned button. A field's own error may be scrolled out of view. */
export default function FormProblem({ form: { error, errors } }) {
  const hasMarkedField = Object.values(errors).some(Boolean);
  return <Notice tone="danger" message={error ?? (hasMarkedField && "Check the marked field.")} />;
}
