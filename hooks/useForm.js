import { useState } from "react";

import { messageOf, useAction } from "./useAction.js";

const NO_ERRORS = {};

const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/**
 * A form's values and errors. `parsers` turn typed text into values, by field name. `onSubmit` gets
 * the parsed values, and those that differ from `initial`; a Refusal that it throws appears beside
 * its `field`, or else in `error`. The rules themselves live in the change that the form dispatches.
 */
export function useForm(initial, { parsers = {}, onSubmit }) {
  const [start] = useState(initial);
  const [values, setValues] = useState(start);
  const [errors, setErrors] = useState(NO_ERRORS);
  const changedNames = Object.keys(values).filter((name) => !same(values[name], start[name]));

  const [submit, busy] = useAction(
    async () => {
      const parsed = { ...values };
      const faults = {};
      for (const [name, parse] of Object.entries(parsers)) {
        try {
          parsed[name] = parse(values[name]);
        } catch (error) {
          faults[name] = messageOf(error);
        }
      }
      if (Object.keys(faults).length) return setErrors(faults);
      setErrors(NO_ERRORS);
      await onSubmit(parsed, Object.fromEntries(changedNames.map((name) => [name, parsed[name]])));
    },
    (error) => {
      const [name] = error.field?.split(".") ?? [];
      const place = name in values ? name : "form";
      setErrors({ [place]: messageOf(error) });
    },
  );

  function set(name, value) {
    setValues((current) => ({ ...current, [name]: value }));
    setErrors((current) => ({ ...current, [name]: undefined, form: undefined }));
  }

  return {
    values,
    errors,
    set,
    submit,
    busy,
    error: errors.form,
    dirty: changedNames.length > 0,
    /** The props of the Field, SwitchRow or picker that edits one value. */
    field: (name) => ({ value: values[name], onChange: (value) => set(name, value), error: errors[name] }),
  };
}

/** Lets a parsed field be left empty. */
export const orWhenEmpty = (fallback, parse) => (text) => (text.trim() ? parse(text) : fallback);
