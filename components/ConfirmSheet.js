import { useStore } from "zustand";

import { confirmation } from "../store/confirm.js";
import Button from "./Button.js";
import Sheet from "./Sheet.js";

/** Draws the question that `confirm()` asked. */
export default function ConfirmSheet() {
  const question = useStore(confirmation, (state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = "Go back", danger, icon = "warning-outline", answer } = question;
  return (
    <Sheet
      title={title}
      message={message}
      icon={icon}
      tone={danger ? "danger" : "warning"}
      onClose={() => answer(false)}
    >
      <Button title={confirmLabel} variant={danger ? "danger" : "primary"} onPress={() => answer(true)} />
      <Button title={cancelLabel} variant="plain" onPress={() => answer(false)} />
    </Sheet>
  );
}
