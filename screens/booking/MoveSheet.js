import { useState } from "react";

import { namedByDrag } from "../../domain/schedule/booking/drafts.js";
import { phone } from "../../store/phone.js";
import ProposalSheet from "./ProposalSheet.js";
import ScopeChoice, { ONLY_THIS_ONE } from "./ScopeChoice.js";

/** Asks before a move, `{ id, start, end, staffId }`, is saved. Only what differed when it opened is sent. */
export default function MoveSheet({ move, onClose }) {
  const [named] = useState(() => phone.read(namedByDrag, move));
  const [reach, setReach] = useState(ONLY_THIS_ONE);
  return (
    <ProposalSheet
      proposal={{ type: "appointment.move", data: { ...named, ...reach } }}
      icon="swap-horizontal-outline"
      onClose={onClose}
    >
      <ScopeChoice appointmentId={move.id} value={reach} onChange={setReach} />
    </ProposalSheet>
  );
}
