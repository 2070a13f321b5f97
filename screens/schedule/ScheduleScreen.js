import { Suspense, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import CalendarDeniedBanner from "../../components/CalendarDeniedBanner.js";
import ConnectionBanner from "../../components/ConnectionBanner.js";
import KeptView from "../../components/KeptView.js";
import Notice from "../../components/Notice.js";
import OptionList from "../../components/OptionList.js";
import Sheet from "../../components/Sheet.js";
import { may } from "../../domain/core/capabilities.js";
import { visibleTeam } from "../../domain/schedule/agenda/entries.js";
import { describeDate, describeWeek, weekAround, weeksAfter } from "../../domain/schedule/agenda/periods.js";
import { addDays, startOfWeek } from "../../domain/time/dates.js";
import { formatDate } from "../../domain/time/format.js";
import { useBusiness, useMe } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { useLocal } from "../../hooks/usePhoneState.js";
import { useQuery } from "../../hooks/useRecords.js";
import { colors, space } from "../../theme/index.js";
import MoveSheet from "../booking/MoveSheet.js";
import DayView from "./DayView.js";
import JumpSheet from "./JumpSheet.js";
import ListView from "./ListView.js";
import MemberWeek from "./MemberWeek.js";
import ScheduleHeader from "./ScheduleHeader.js";
import TeamWeek from "./TeamWeek.js";
import { useShownDate } from "./useShownDate.js";
import ViewBar from "./ViewBar.js";
import WeekStepper from "./WeekStepper.js";
import WeekStrip from "./WeekStrip.js";

export default function ScheduleScreen(props) {
  const business = useBusiness();
  const today = useToday();
  const { date, jump, stepTo, jumpTo } = useShownDate(props, today);
  const [view, setView] = useState("day");
  const [filter, setFilter] = useState(null);
  const [sheet, setSheet] = useState(null);
  const calendarDenied = useLocal("calendarSync") === "denied";
  const [move, setMove] = useState(null);

  const me = useMe();
  const team = useQuery(visibleTeam, me?.id);
  const filtered = team.length > 1 ? team.find(({ id }) => id === filter) : null;
  const staffId = may(me, "allSchedules") ? (filtered?.id ?? null) : me?.id;
  const weekOf = staffId ?? (team.length === 1 ? team[0].id : null);

  const weekStart = startOfWeek(date, business);
  const dates = useMemo(() => weekAround(weekStart, business), [weekStart, business]);
  const stepDay = (step) => stepTo(addDays(date, step));
  const stepWeek = (step) => stepTo(weeksAfter(date, step));
  const closeSheet = () => setSheet(null);
  const fromSheet = (choose) => (value) => {
    closeSheet();
    choose(value);
  };

  function openDay(day, memberId = filter) {
    setView("day");
    setFilter(memberId);
    stepTo(day);
  }

  return (
    <View style={styles.screen}>
      <ScheduleHeader
        period={view === "week" ? formatDate(date, business, "MMMM YYYY") : describeDate(date, today, business)}
        onJump={() => setSheet("jump")}
        onToday={date === today ? null : () => jumpTo(today)}
        onFilter={team.length > 1 ? () => setSheet("filter") : null}
      >
        {view === "week" ? (
          <WeekStepper title={describeWeek(dates, business)} onStep={stepWeek} />
        ) : (
          <WeekStrip dates={dates} selected={date} today={today} onPick={stepTo} onSwipe={stepWeek} />
        )}
      </ScheduleHeader>
      <ViewBar view={view} onChange={setView} onStepWeek={view === "week" ? null : stepWeek} />
      <ConnectionBanner />
      {calendarDenied && <CalendarDeniedBanner style={styles.notice} />}
      {filtered && (
        <Notice
          icon="person-outline"
          message={`Only ${filtered.name}`}
          action="Show everyone"
          onPress={() => setFilter(null)}
          style={styles.notice}
        />
      )}

      <Suspense>
        <View style={styles.views}>
          <KeptView>
            {view === "day" && <DayView date={date} staffId={staffId} jump={jump} onSwipe={stepDay} onDrop={setMove} />}
          </KeptView>
          <KeptView>
            {view === "week" &&
              (weekOf ? (
                <MemberWeek
                  dates={dates}
                  today={today}
                  staffId={weekOf}
                  onOpenDay={openDay}
                  jump={jump}
                  onSwipe={stepWeek}
                  onDrop={setMove}
                />
              ) : (
                <TeamWeek dates={dates} today={today} onSwipe={stepWeek} onOpenMember={setFilter} onOpenDay={openDay} />
              ))}
          </KeptView>
          <KeptView>{view === "list" && <ListView date={date} staffId={staffId} onSwipe={stepDay} />}</KeptView>
        </View>
      </Suspense>

      {sheet === "jump" && <JumpSheet date={date} today={today} onPick={fromSheet(jumpTo)} onClose={closeSheet} />}
      {sheet === "filter" && (
        <Sheet title="Show" onClose={closeSheet}>
          <OptionList
            options={[{ value: null, title: "Everyone" }, ...team.map(({ id, name }) => ({ value: id, title: name }))]}
            value={staffId}
            onChange={fromSheet(setFilter)}
          />
        </Sheet>
      )}
      {move && <MoveSheet move={move} onClose={() => setMove(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  views: { flex: 1 },
  notice: { marginHorizontal: space.gutter, marginBottom: space.tight },
});
