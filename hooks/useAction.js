import { startTransition, useRef, useState } from "react";
import { toast } from "sonner-native";

import { Refusal } from "../domain/core/refusal.js";
import { useLatest } from "./useLatest.js";

/** What to tell a person about an error. Anything but a Refusal is a bug, and is logged. */
export function messageOf(error) {
  if (error instanceof Refusal) return error.message;
  console.error(error);
  return "Something went wrong. Please try again.";
}

const showToast = (error) => toast.error(messageOf(error));

/** Gives `[run, busy]` for an async action. A second tap is ignored while it runs, and a failure is shown. */
export function useAction(action, onError = showToast) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const latest = useLatest({ action, onError });

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    // Not urgent: most actions end before it would be drawn.
    startTransition(() => setBusy(true));
    const { action: act, onError: fail } = latest.current;
    try {
      await act(...args);
    } catch (error) {
      fail(error);
    }
    running.current = false;
    setBusy(false);
  }

  return [run, busy];
}
