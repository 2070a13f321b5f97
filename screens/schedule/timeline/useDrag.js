import { useEffect, useMemo, useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { toast } from "sonner-native";
import { createStore } from "zustand/vanilla";

import { dropTarget, grabAt, within } from "../../../domain/schedule/agenda/gridPositions.js";
import { judgeDrop } from "../../../domain/schedule/agenda/judgeDrop.js";
import { useLatest } from "../../../hooks/useLatest.js";
import { phone } from "../../../store/phone.js";
import { stopAll } from "../../../utils/stopAll.js";
import { swallowClick, useScrollLock } from "../gestureGuards";
import { GUTTER, SCALE } from "./metrics.js";

const LONG_PRESS = 300;
const TICK = 30;
const SCROLL_EDGE = 48;
const SCROLL_STEP = 10;
const SIDE_EDGE = 20;
const TICKS_TO_TURN = 25;

/**
 * Long-press and drag, as one gesture for the whole grid. Gives the gesture and
 * `drags`, a store of the drag in progress, so that each move draws only the preview again. Held near
 * an edge, it scrolls the day or turns to more members.
 */
export function useDrag({ scroller, viewport, ...options }) {
  const latest = useLatest(options);
  const held = useRef(null);
  const [drags] = useState(() => createStore(() => null));
  useScrollLock(scroller, held);

  const { gesture, tick } = useMemo(() => {
    function locate({ x, y }) {
      const { columns, columnWidth } = latest.current;
      const across = (x - GUTTER) / columnWidth;
      return { across, columnIndex: within(Math.floor(across), 0, columns.length - 1), minute: y / SCALE };
    }

    function follow(finger) {
      const hold = held.current;
      if (!hold) return;
      hold.finger = finger;
      const { minute, columnIndex: under } = locate(finger);
      const columnIndex = hold.staysInColumn ? hold.columnIndex : under;
      const target = dropTarget(hold.grab, latest.current.columns[columnIndex], minute);
      if (JSON.stringify(target) === JSON.stringify(hold.target)) return;
      const verdict = phone.read(judgeDrop, target.move, phone.now());
      Object.assign(hold, { target, columnIndex, verdict });
      drags.setState({ entry: hold.grab.entry, target, columnIndex, verdict }, true);
    }

    function start({ x, y }) {
      const { across, columnIndex, minute } = locate({ x, y });
      const column = latest.current.columns[columnIndex];
      const grab = column && grabAt(column, across - columnIndex, minute);
      if (!grab || !phone.state.getState().loaded) return;
      // A move names a time and a member. The room follows by itself.
      const staysInColumn = grab.resizing || !column.staffId;
      held.current = { grab, columnIndex, staysInColumn, startY: y, ticksAtSide: 0 };
      follow({ x, y });
    }

    function end(event, completed) {
      swallowClick();
      const hold = held.current;
      if (!hold) return;
      held.current = null;
      drags.setState(null, true);
      if (!completed || !hold.target.changed) return;
      if (hold.verdict.level === "impossible") toast.error(hold.verdict.words);
      else latest.current.onDrop(hold.target.move);
    }

    function scrollAtEdge({ finger, startY }) {
      const { offset, height } = viewport;
      const up = finger.y - offset < SCROLL_EDGE && finger.y < startY - SCROLL_STEP;
      const down = offset + height - finger.y < SCROLL_EDGE && finger.y > startY + SCROLL_STEP;
      if (!up && !down) return 0;
      viewport.scrollTo(offset + (up ? -SCROLL_STEP : SCROLL_STEP));
      return viewport.offset - offset;
    }

    function turnAtSide(hold) {
      const { columns, columnWidth, onTurn } = latest.current;
      const { x } = hold.finger;
      const side = x < GUTTER ? -1 : Number(x > GUTTER + columns.length * columnWidth - SIDE_EDGE);
      hold.ticksAtSide = side && !hold.staysInColumn ? hold.ticksAtSide + 1 : 0;
      if (hold.ticksAtSide < TICKS_TO_TURN) return;
      hold.ticksAtSide = 0;
      onTurn?.(side);
    }

    return {
      gesture: Gesture.Pan()
        .runOnJS(true)
        .activateAfterLongPress(LONG_PRESS)
        .onStart(start)
        .onUpdate(follow)
        .onEnd(end),
      tick() {
        const hold = held.current;
        if (!hold) return;
        turnAtSide(hold);
        follow({ x: hold.finger.x, y: hold.finger.y + scrollAtEdge(hold) });
      },
    };
  }, [drags, latest, viewport]);

  useEffect(() => {
    let timer;
    const stopTicking = () => clearInterval(timer);
    const unsubscribe = drags.subscribe((drag, before) => {
      if (!drag) stopTicking();
      else if (!before) timer = setInterval(tick, TICK);
    });
    return stopAll([unsubscribe, stopTicking]);
  }, [drags, tick]);

  return { gesture, drags };
}
