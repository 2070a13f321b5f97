import DateTimeField from "../../components/DateTimeField";

/** A form's `from` and `to`, inclusive dates. A first day past the last takes the last with it. */
export default function DateRangeFields({ form }) {
  function changeFirst(date) {
    form.set("from", date);
    if (date > form.values.to) form.set("to", date);
  }

  return (
    <>
      <DateTimeField mode="date" label="First day" {...form.field("from")} onChange={changeFirst} />
      <DateTimeField mode="date" label="Last day" {...form.field("to")} />
    </>
  );
}
