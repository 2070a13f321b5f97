import { useState } from "react";

import Button from "../../components/Button.js";
import { useAction } from "../../hooks/useAction.js";
import { cardDesk } from "../../store/cards/cards.js";
import { confirm } from "../../store/confirm.js";
import RecordApprovalSheet from "./RecordApprovalSheet.js";

const NOT_APPROVED = {
  title: "Record it as not approved?",
  message: "Do this only if the reader shows no approval. Otherwise the card could be run twice.",
  confirmLabel: "Record as not approved",
};

/** The buttons for an attempt that has not ended: Cancel while it runs, and after that what the reader shows. */
export default function AttemptActions({ view: { attempt, phase, cancelling, question } }) {
  const [recording, setRecording] = useState(false);
  const [cancel] = useAction(() => cardDesk.cancel(attempt.saleId));
  const [checkAgain] = useAction(() => cardDesk.checkAgain(attempt));
  const [recordFailure] = useAction(async () => (await confirm(NOT_APPROVED)) && cardDesk.recordByHand(attempt, null));

  if (question) {
    return (
      <>
        <Button title="Yes" onPress={() => question.answer(true)} />
        <Button title="No" variant="secondary" onPress={() => question.answer(false)} />
      </>
    );
  }
  if (phase !== "unresolved") {
    const title = attempt.refund ? "Cancel refund" : "Cancel payment";
    return <Button title={title} variant="secondary" disabled={Boolean(cancelling)} onPress={cancel} />;
  }
  return (
    <>
      {attempt.readerId && <Button title="Ask the reader again" onPress={checkAgain} />}
      <Button title="It shows approved" variant="secondary" onPress={() => setRecording(true)} />
      <Button title="It shows no approval" variant="secondary" onPress={recordFailure} />
      {recording && <RecordApprovalSheet attempt={attempt} onClose={() => setRecording(false)} />}
    </>
  );
}
