import { Suspense, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import CalendarDeniedBanner from "../../components/CalendarDeniedBanner.js";
import ConnectionBanner from "../../components/ConnectionBanner.js";
import KeptView from "../../components/KeptView.js";
import Notice from "../../components/Notice.js";
import { weekAround, weeksAfter } from "../../domain/schedule/agenda/periods.js";
import { activeRooms } from "../../domain/schedule/rooms.js";
import { addDays, startOfWeek } from "../../domain/time/dates.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { usePane } from "../../hooks/usePane.js";
import { useLocal } from "../../hooks/usePhoneState.js";
import { useQuery } from "../../hooks/useRecords.js";
import { colors, space } from "../../theme/index.js";
import MoveSheet from "../booking/MoveSheet.js";
import DayView from "./DayView.js";
import DeskHeader from "./DeskHeader.js";
import FilterSheet from "./FilterSheet.js";
import JumpSheet from "./JumpSheet.js";
import ListView from "./ListView.js";
import MemberWeek from "./MemberWeek.js";
import PanelFollower from "./PanelFollower.js";
import ScheduleHeader from "./ScheduleHeader.js";
import TeamWeek from "./TeamWeek.js";
import { useMemberFilter } from "./useMemberFilter.js";
import { useShownDate } from "./useShownDate.js";
import ViewBar from "./ViewBar.js";

const MOST_NAMED = 3;

function FilterNotice({ filter: { team, chosen, choose } }) {
  if (!chosen.length) return null;
  const who =
    chosen.length > MOST_NAMED
      ? `${chosen.length} of ${team.length} people`
      : chosen.map(({ name }) => name).join(", ");
  return (
    <Notice
      icon="people-outline"
      message={`Only ${who}`}
      action="Show everyone"
      onPress={() => choose([])}
      style={styles.notice}
    />
  );
}

/** The view on show. A leap to a member leaves the rooms, where their appointment may not be. */
function useViews(jump) {
  const hasRooms = useQuery(activeRooms).length > 0;
  const views = hasRooms ? ["day", "rooms", "week", "list"] : ["day", "week", "list"];
  const [{ view, since }, setChoice] = useState({ view: "day" });
  if (view === "rooms" && (!hasRooms || (jump !== since && jump.memberId))) setChoice({ view: "day" });
  return { views, view, onView: (chosen) => setChoice({ view: chosen, since: jump }) };
}

export default function ScheduleScreen(props) {
  const business = useBusiness();
  const today = useToday();
  const { isDesk } = usePane();
  const { date, jump, stepTo, jumpTo } = useShownDate(props, today);
  const choice = useViews(jump);
  const filter = useMemberFilter();
  const [sheet, setSheet] = useState(null);
  const [move, setMove] = useState(null);
  const calendarDenied = useLocal("calendarSync") === "denied";

  const { view } = choice;
  const { team, staffIds } = filter;
  const shownIds = staffIds ?? team.map(({ id }) => id);
  const weekStart = startOfWeek(date, business);
  const dates = useMemo(() => weekAround(weekStart, business), [weekStart, business]);
  const stepDay = (step) => stepTo(addDays(date, step));
  const stepWeek = (step) => stepTo(weeksAfter(date, step));
  const closeSheet = () => setSheet(null);

  function openDay(day, memberId) {
    choice.onView("day");
    jumpTo(day, { memberId });
  }

  function pickDate(day) {
    closeSheet();
    jumpTo(day);
  }

  function openFilter() {
    if (view === "rooms") choice.onView("day");
    setSheet("filter");
  }

  const header = {
    date,
    dates,
    today,
    onJump: () => setSheet("jump"),
    onToday: date === today ? null : () => jumpTo(today),
    onFind: team.length > 1 ? () => props.navigation.navigate("FindTime") : null,
    onFilter: team.length > 1 ? openFilter : null,
  };
  const week = { dates, today, onOpenDay: openDay, onSwipe: stepWeek };

  return (
    <View style={styles.screen}>
      {isDesk ? (
        <>
          <DeskHeader {...header} {...choice} onStep={view === "week" ? stepWeek : stepDay} />
          <PanelFollower date={date} byRoom={view === "rooms"} onLeap={jumpTo} />
        </>
      ) : (
        <>
          <ScheduleHeader {...header} isWeek={view === "week"} onPick={stepTo} onStepWeek={stepWeek} />
          <ViewBar {...choice} onStepWeek={view === "week" ? null : stepWeek} />
        </>
      )}
      <ConnectionBanner />
      {calendarDenied && <CalendarDeniedBanner style={styles.notice} />}
      {view !== "rooms" && <FilterNotice filter={filter} />}

      <Suspense>
        <View style={styles.views}>
          <KeptView>
            {(view === "day" || view === "rooms") && (
              <DayView
                date={date}
                staffIds={staffIds}
                byRoom={view === "rooms"}
                jump={jump}
                onSwipe={stepDay}
                onDrop={setMove}
              />
            )}
          </KeptView>
          <KeptView>
            {view === "week" &&
              (shownIds.length === 1 ? (
                <MemberWeek {...week} staffId={shownIds[0]} jump={jump} onDrop={setMove} />
              ) : (
                <TeamWeek {...week} staffIds={staffIds} onOpenMember={(id) => filter.choose([id])} />
              ))}
          </KeptView>
          <KeptView>{view === "list" && <ListView date={date} staffIds={staffIds} onSwipe={stepDay} />}</KeptView>
        </View>
      </Suspense>

      {sheet === "jump" && <JumpSheet date={date} today={today} onPick={pickDate} onClose={closeSheet} />}
      {sheet === "filter" && <FilterSheet filter={filter} onClose={closeSheet} />}
      {move && <MoveSheet move={move} onClose={() => setMove(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  views: { flex: 1 },
  notice: { marginHorizontal: space.gutter, marginBottom: space.tight },
});
