import { createContext, useContext, useId, useMemo, useRef, useState } from "react";
import { Pressable } from "react-native";

import { useLatest } from "../hooks/useLatest.js";

const SurfaceContext = createContext(null);
const ACTIVATE = [{ name: "activate" }];

/** The props that make a plain view a button of the TapSurface around it. What is inside it must let touches through. */
export function useTarget(path, label) {
  const surface = useContext(SurfaceContext);
  return {
    id: `${surface.id}/${path}`,
    role: "button",
    accessible: true,
    "aria-label": label,
    accessibilityActions: ACTIVATE,
    onAccessibilityAction: () => surface.activate(path.split("/")),
  };
}

const pathOf = ({ id }) => id.split("/").slice(1);

/**
 * One control for many targets, since a control each makes a full diary slow to draw. `onPress` and `renderPressed`
 * get the parts of the target's path, and how far down it was touched, which a keyboard or screen reader leaves out.
 * That distance holds only for a target that starts at the surface's top.
 */
export default function TapSurface({ onPress, renderPressed, style, children }) {
  const id = useId();
  const latest = useLatest(onPress);
  const surface = useMemo(() => ({ id, activate: (path) => latest.current(path) }), [id, latest]);
  const touch = useRef(null);
  const [pressed, setPressed] = useState(null);

  function pressIn({ target, nativeEvent: { locationY } }) {
    touch.current = target.id ? { id: target.id, y: locationY } : null;
    setPressed(touch.current);
  }

  function press({ target }) {
    if (target.id) onPress(pathOf(target), touch.current?.id === target.id ? touch.current.y : undefined);
    touch.current = null;
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPressIn={pressIn}
      onPressOut={() => setPressed(null)}
      onPress={press}
      style={style}
    >
      <SurfaceContext value={surface}>{children}</SurfaceContext>
      {pressed && renderPressed(pathOf(pressed), pressed.y)}
    </Pressable>
  );
}
