import Card from "../../components/Card.js";
import DateTimeField from "../../components/DateTimeField";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import SelectField from "../../components/SelectField.js";
import SwitchRow from "../../components/SwitchRow.js";
import { entriesUnder, visibleTeam } from "../../domain/schedule/agenda/entries.js";
import { isDate } from "../../domain/schedule/agenda/periods.js";
import { periodOfTimes, timesOfPeriod, wholeDay } from "../../domain/schedule/agenda/timeOffTimes.js";
import { countOf } from "../../domain/core/words.js";
import { useBusiness, useMe } from "../../hooks/useBusiness.js";
import { useForm } from "../../hooks/useForm.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { useToday } from "../../hooks/useNow.js";
import { useQuery } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";

/** Adds time off under `id`, or edits `saved`. `onSaved` gets the way back, and whether it lies over appointments. */
export default function TimeOffForm({ id, saved, date, onSaved }) {
  const { timeZone } = useBusiness();
  const me = useMe();
  const today = useToday();
  const team = useQuery(visibleTeam, me.id);

  const form = useForm(
    {
      staffId: saved?.staffId ?? me.id,
      note: saved?.note ?? "",
      ...(saved ? timesOfPeriod(saved, timeZone) : wholeDay(isDate(date) ? date : today)),
    },
    {
      async onSubmit({ staffId, note }) {
        await phone.dispatch("timeOff.save", { id, staffId, note, ...period });
        onSaved(leave, affected.length > 0);
      },
    },
  );
  const leave = useLeaveGuard(form.dirty);
  const { staffId, allDay, firstDate, lastDate } = form.values;
  const period = periodOfTimes(form.values, timeZone);
  const affected = useQuery(entriesUnder, { staffId, ...period });

  function changeFirstDate(date) {
    form.set("firstDate", date);
    if (lastDate === firstDate || lastDate < date) form.set("lastDate", date);
  }

  return (
    <FormPage title={saved ? "Edit time off" : "Time off"} form={form} submitLabel="Save time off">
      <Card>
        {team.length > 1 && (
          <SelectField
            label="Who"
            options={team.map(({ id, name }) => ({ value: id, title: name }))}
            {...form.field("staffId")}
          />
        )}
        <SwitchRow title="All day" {...form.field("allDay")} />
        <Row even>
          <DateTimeField mode="date" label="First day" value={firstDate} onChange={changeFirstDate} />
          <DateTimeField mode="date" label="Last day" {...form.field("lastDate")} />
        </Row>
        {!allDay && (
          <Row even>
            <DateTimeField mode="time" label="From" {...form.field("from")} />
            <DateTimeField mode="time" label="Until" {...form.field("until")} />
          </Row>
        )}
        <Field label="Note" placeholder="Sick, holiday, training" {...form.field("note")} />
      </Card>
      {affected.length > 0 && (
        <Notice
          tone="warning"
          message={`This covers ${countOf(affected.length, "appointment")}. After saving, you can move or cancel each one.`}
        />
      )}
    </FormPage>
  );
}
