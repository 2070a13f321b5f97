import Button from "../../components/Button.js";
import DayHours from "../../components/DayHours.js";
import Notice from "../../components/Notice.js";
import Sheet from "../../components/Sheet.js";
import { describeDay } from "../../domain/business/hours.js";
import { formatDate } from "../../domain/time/format.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useForm } from "../../hooks/useForm.js";
import { phone } from "../../store/phone.js";

function describeUsual({ ranges, source }, business) {
  if (source === "closure") return "The business is closed";
  return ranges.length ? `Usually ${describeDay(ranges, business)}` : "Usually off";
}

function ShiftForm({ member, day: { date, ranges, source, usual }, onEditUsual, onClose }) {
  async function save(chosen) {
    const isUsual = String(chosen) === String(usual.ranges);
    await phone.dispatch("shift.save", { staffId: member.id, date, ranges: isUsual ? null : chosen });
    onClose();
  }

  const form = useForm({ ranges }, { onSubmit: (values) => save(values.ranges) });
  const [restore, restoring] = useAction(() => save(usual.ranges));
  return (
    <>
      <DayHours title="Working" usual={usual.ranges} {...form.field("ranges")} />
      <Notice tone="danger" message={form.errors.ranges ?? form.error} />
      <Button title="Save for this day" busy={form.busy} onPress={form.submit} />
      {source === "shift" ? (
        <Button variant="plain" title="Back to the usual hours" busy={restoring} onPress={restore} />
      ) : (
        <Button variant="plain" title="Change the usual hours" onPress={() => onEditUsual(member)} />
      )}
    </>
  );
}

/** One member's hours on one date. */
export default function ShiftSheet(props) {
  const business = useBusiness();
  const { member, day, onClose } = props;
  return (
    <Sheet
      title={`${member.name}, ${formatDate(day.date, business)}`}
      message={describeUsual(day.usual, business)}
      onClose={onClose}
    >
      <ShiftForm {...props} />
    </Sheet>
  );
}
