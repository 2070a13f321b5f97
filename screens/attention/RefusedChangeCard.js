import { useShallow } from "zustand/react/shallow";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { carriesMoney } from "../../domain/applyChange.js";
import { countOf, dotted } from "../../domain/core/words.js";
import { describeChange, subjectOf } from "../../domain/describeChange.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { offerUndo } from "../../hooks/offerUndo.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { usePhoneState } from "../../hooks/usePhoneState.js";
import { useQuery } from "../../hooks/useRecords.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import { fixFor } from "./fixes.js";

const UNSHOWN = "A fault in the app stops this from showing. It is kept, and goes to the server with a connection.";

export default function RefusedChangeCard({ entry }) {
  const { change, error } = entry;
  const asItIsNow = useQuery(subjectOf, { type: change.type, data: entry.about ? {} : change.data });
  const { names, start, amountCents } = entry.about ?? asItIsNow;
  const business = useBusiness();
  const money = useMoney();
  const waiting = usePhoneState(
    useShallow(({ queue }) =>
      queue.length ? phone.waitingOn(entry).map((later) => describeChange(later.change)) : [],
    ),
  );
  const Fix = fixFor(entry);
  const subject = [...names, amountCents && money(amountCents)];

  const [retry, retrying] = useAction(() => phone.retry(change.id));
  const [discard] = useAction(async () => {
    const message = `This also discards ${countOf(waiting.length, "change")} waiting on it.`;
    const question = { title: "Discard this change?", message, confirmLabel: "Discard all", danger: true };
    if (waiting.length && !(await confirm(question))) return;
    offerUndo("Discarded", await phone.discard(change.id));
  });

  return (
    <Card>
      <ListRow icon="arrow-undo-outline" tone="danger" title={describeChange(change)}>
        {subject.some(Boolean) && <Text>{dotted(...subject)}</Text>}
        {start && <Text>{formatDayAndTime(start, business)}</Text>}
        <Text variant="caption">Made {formatDayAndTime(change.updatedAt, business)}</Text>
      </ListRow>
      <Notice tone="danger" message={error?.message ?? UNSHOWN} />
      {carriesMoney(change) && (
        <Text variant="caption">
          The money stays on record on this phone until the server has it. Do not take it again.
        </Text>
      )}
      {waiting.length > 0 && <Text variant="caption">Waiting on this: {waiting.join("; ")}</Text>}
      {Fix && <Fix entry={entry} />}
      {error && (
        <Row even>
          <Button compact variant="secondary" title="Try again" busy={retrying} onPress={retry} />
          {!carriesMoney(change) && <Button compact variant="dangerPlain" title="Discard" onPress={discard} />}
        </Row>
      )}
    </Card>
  );
}
