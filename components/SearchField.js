import Field from "./Field.js";

export default function SearchField({ label, ...props }) {
  return <Field kind="search" icon="search-outline" label={label} placeholder={label} hideLabel {...props} />;
}
