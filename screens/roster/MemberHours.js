import { useState } from "react";

import ChipChoice from "../../components/ChipChoice.js";
import HoursEditor from "../../components/HoursEditor.js";
import ListRow from "../../components/ListRow.js";
import RowGroup from "../../components/RowGroup.js";
import Stepper from "../../components/Stepper.js";
import SwitchRow from "../../components/SwitchRow.js";
import Text from "../../components/Text.js";
import { limits } from "../../domain/core/limits.js";
import { countOf } from "../../domain/core/words.js";
import { datesOfRotaWeek, describeDates, rotaFromThisWeek } from "../../domain/schedule/rosterWeek.js";
import { startOfWeek, WEEKDAYS } from "../../domain/time/dates.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";

function RotaWeeks({ rota, onChange, error }) {
  const business = useBusiness();
  const [chosen, setChosen] = useState(0);
  const week = Math.min(chosen, rota.weeks.length - 1);
  const options = rota.weeks.map((_, value) => ({ value, title: `Week ${value + 1}` }));
  const changeWeek = (hours) =>
    onChange({ ...rota, weeks: rota.weeks.map((other, index) => (index === week ? hours : other)) });
  return (
    <>
      <ChipChoice label="Week of the rota" options={options} value={week} onChange={setChosen} />
      <Text variant="caption">
        {describeDates(datesOfRotaWeek(rota, week), business)}, then every {rota.weeks.length} weeks
      </Text>
      <HoursEditor ofMember days={WEEKDAYS} value={rota.weeks[week]} onChange={changeWeek} error={error} />
    </>
  );
}

/** A staff form's `hours` and `rota`: the opening hours, one week of their own, or weeks that take turns. */
export default function MemberHours({ form }) {
  const business = useBusiness();
  const today = useToday();
  const { hours } = form.values;
  const rota = form.values.rota && rotaFromThisWeek(form.values.rota, today);

  function setWeekly(weekly) {
    form.set("hours", weekly);
    form.set("rota", null);
  }

  function setLength(length) {
    const { from, weeks } = rota ?? { from: startOfWeek(today), weeks: [hours] };
    if (length === 1) setWeekly(weeks[0]);
    else form.set("rota", { from, weeks: [...weeks, weeks[0]].slice(0, length) });
  }

  return (
    <>
      <RowGroup title="Working hours and breaks">
        <SwitchRow
          title="Works the opening hours"
          value={!hours && !rota}
          onChange={(same) => setWeekly(same ? null : business.hours)}
        />
        {(hours || rota) && (
          <ListRow
            title="Repeats every"
            trailing={
              <Stepper
                label="weeks in the rota"
                min={1}
                max={limits.rotaWeeks}
                value={rota?.weeks.length ?? 1}
                format={(length) => countOf(length, "week")}
                onChange={setLength}
              />
            }
          />
        )}
      </RowGroup>
      {rota ? (
        <RotaWeeks {...form.field("rota")} rota={rota} />
      ) : (
        hours && <HoursEditor ofMember {...form.field("hours")} />
      )}
    </>
  );
}
