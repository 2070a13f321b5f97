import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { firstMinuteToShow, scrolledToShow, startOfSlot } from "../../../domain/schedule/agenda/gridPositions.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { useLatest } from "../../../hooks/useLatest.js";
import { phone } from "../../../store/phone.js";
import { colors } from "../../../theme/index.js";
import { useSwipe } from "../useSwipe.js";
import Column from "./Column.js";
import { DragGhost, DragVerdict } from "./DragPreview.js";
import HourLines from "./HourLines.js";
import { DAY_HEIGHT, GUTTER, SCALE } from "./metrics.js";
import NowLine from "./NowLine.js";
import { useDrag } from "./useDrag.js";

function useGridActions() {
  const { navigate } = useNavigation();
  return useMemo(
    () => ({
      openAppointment: (id) => navigate("Appointment", { id }),
      openTimeOff: (id) => navigate("TimeOff", { id }),
      book: (column, slot) =>
        navigate("NewAppointment", {
          staffId: column.member.id,
          ...(slot ? { start: startOfSlot(column, slot) } : { date: column.date }),
        }),
    }),
    [navigate],
  );
}

/** Hours down the side and `columns` across. At first and at each `jump` it scrolls to the working day, or to the jump's minute. */
export default function Timeline({ columns, width, jump, onSwipe, onTurn, onDrop }) {
  const { timeZone } = useBusiness();
  const actions = useGridActions();
  const scroller = useRef(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const columnWidth = (width - GUTTER) / columns.length;

  const swipe = useSwipe(onSwipe);
  const { gesture, drags, liftedId } = useDrag({ scroller, viewport, columns, columnWidth, onDrop, onTurn });
  const gestures = useMemo(() => Gesture.Race(gesture, swipe), [gesture, swipe]);

  const scrollToWork = useLatest(() => {
    const { offset, height } = viewport.current;
    const inView = { from: offset / SCALE, to: (offset + height) / SCALE };
    const minute = jump.minute >= 0 ? scrolledToShow(jump.minute, inView) : firstMinuteToShow(columns, phone.now());
    viewport.current.offset = minute * SCALE;
    scroller.current.scrollTo({ y: viewport.current.offset, animated: false });
  });
  useEffect(() => scrollToWork.current(), [jump, scrollToWork]);

  function measure({ nativeEvent: { layout } }) {
    const isFirst = !viewport.current.height;
    if (layout.height) viewport.current.height = layout.height;
    if (isFirst) scrollToWork.current();
  }

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scroller}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        onLayout={measure}
        onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      >
        <GestureDetector gesture={gestures} touchAction="pan-y">
          <View collapsable={false} style={styles.day}>
            <HourLines />
            {columns.map((column, index) => (
              <Column key={index} column={column} width={columnWidth} liftedId={liftedId} actions={actions} />
            ))}
            <NowLine columns={columns} columnWidth={columnWidth} timeZone={timeZone} />
            <DragGhost drags={drags} columnWidth={columnWidth} />
          </View>
        </GestureDetector>
      </ScrollView>
      <DragVerdict drags={drags} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  day: { height: DAY_HEIGHT, flexDirection: "row", paddingLeft: GUTTER },
});
