import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import TapSurface from "../../../components/TapSurface.js";
import { scrolledToShow } from "../../../domain/schedule/agenda/gridPositions.js";
import { formatDate } from "../../../domain/time/format.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { useLatest } from "../../../hooks/useLatest.js";
import { usePane, usePaneWidth } from "../../../hooks/usePane.js";
import { phone } from "../../../store/phone.js";
import { colors } from "../../../theme/index.js";
import { useSwipe } from "../useSwipe.js";
import Column from "./Column.js";
import { DragGhost, DragVerdict } from "./DragPreview.js";
import { screenFor, targetAt } from "./gridTargets.js";
import { Lifted, Opened, Pencilled, Pressed } from "./Highlights.js";
import { DAY_HEIGHT, GUTTER, MOST_TEXT_SCALE } from "./metrics.js";
import MoreBeyond from "./MoreBeyond.js";
import NowLine from "./NowLine.js";
import Ruling, { HourNames } from "./Ruling.js";
import { useDrag } from "./useDrag.js";
import { Viewport } from "./Viewport.js";

/** Scrolls to where each new date or `jump` opens, before the paint. Gives the scroll view's `onLayout`. */
function useOpeningPlace(viewport, columns, jump) {
  const open = useLatest(() =>
    viewport.startAt(scrolledToShow(columns, { minute: jump.minute, inView: viewport.inView(), now: phone.now() })),
  );
  const date = columns[0]?.date;
  useLayoutEffect(() => open.current(), [date, jump, open]);

  return ({ nativeEvent: { layout } }) => {
    if (!layout.height) return;
    const isFirst = !viewport.height;
    viewport.note({ height: layout.height });
    if (isFirst) open.current();
  };
}

/** Hours down the side and `columns` across. */
export default function Timeline({ columns, jump, onSwipe, onTurn, onDrop }) {
  const business = useBusiness();
  const navigation = useNavigation();
  const { isDesk } = usePane();
  const textScale = Math.min(useWindowDimensions().fontScale, MOST_TEXT_SCALE);
  const columnWidth = (usePaneWidth() - GUTTER) / Math.max(1, columns.length);
  const grid = { columns, columnWidth };
  const scroller = useRef(null);
  const [viewport] = useState(() => new Viewport(scroller));
  const measure = useOpeningPlace(viewport, columns, jump);

  const swipe = useSwipe(onSwipe);
  const { gesture, drags } = useDrag({ scroller, viewport, ...grid, onDrop, onTurn });
  const gestures = useMemo(() => Gesture.Race(gesture, swipe), [gesture, swipe]);

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scroller}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        onLayout={measure}
        onScroll={({ nativeEvent }) => viewport.note({ offset: nativeEvent.contentOffset.y })}
      >
        <GestureDetector gesture={gestures} touchAction="pan-y">
          <View collapsable={false}>
            <TapSurface
              onPress={(path, y) => navigation.navigate(...screenFor(targetAt(columns, path, y)))}
              renderPressed={(path, y) => (
                <Pressed target={targetAt(columns, path, y)} columnWidth={columnWidth} business={business} />
              )}
              style={styles.day}
            >
              <HourNames />
              <Ruling {...grid} />
              {columns.map((column, index) => (
                <Column
                  key={index}
                  index={index}
                  column={column}
                  label={`Book ${column.staffId ? "with" : "in"} ${column.name}, ${formatDate(column.date, business)}`}
                  width={columnWidth}
                  textScale={textScale}
                />
              ))}
            </TapSurface>
            <NowLine {...grid} business={business} />
            {isDesk && <Opened {...grid} />}
            {isDesk && <Pencilled {...grid} business={business} />}
            <Lifted {...grid} drags={drags} />
            <DragGhost drags={drags} columnWidth={columnWidth} />
          </View>
        </GestureDetector>
      </ScrollView>
      <MoreBeyond columns={columns} viewport={viewport} />
      <DragVerdict drags={drags} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderTopWidth: 1, borderTopColor: colors.outline, backgroundColor: colors.card },
  day: { height: DAY_HEIGHT, flexDirection: "row", backgroundColor: colors.closed },
});
