import { useState } from "react";

import OptionList from "./OptionList.js";
import PickedField from "./PickedField.js";
import Sheet from "./Sheet.js";

/** One of `options`, each `{ value, title, subtitle? }`, chosen in a sheet. */
export default function SelectField({ label, options, value, onChange, placeholder = "Choose", ...props }) {
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.title ?? placeholder;

  function pick(picked) {
    setOpen(false);
    onChange(picked);
  }

  return (
    <>
      <PickedField label={label} shown={shown} onPress={() => setOpen(true)} {...props} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <OptionList options={options} value={value} onChange={pick} />
        </Sheet>
      )}
    </>
  );
}
