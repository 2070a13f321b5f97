import { useShallow } from "zustand/react/shallow";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { carriesMoney, definitionOf } from "../../domain/applyChange.js";
import { countOf } from "../../domain/core/words.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { usePhoneState } from "../../hooks/usePhoneState.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import { fixesByType } from "./fixes.js";

const describe = ({ type, data }) => definitionOf(type).describe(data);

export default function RefusedChangeCard({ entry }) {
  const { change, error } = entry;
  const business = useBusiness();
  const waiting = usePhoneState(
    useShallow(({ queue }) => (queue.length ? phone.waitingOn(entry).map((later) => describe(later.change)) : [])),
  );
  const Fix = fixesByType[change.type];

  const [retry, retrying] = useAction(() => phone.retry(change.id));
  const [discard] = useAction(async () => {
    const message = `This also discards ${countOf(waiting.length, "change")} waiting on it.`;
    if (
      waiting.length &&
      !(await confirm({ title: "Discard this change?", message, confirmLabel: "Discard all", danger: true }))
    )
      return;
    await phone.discard(change.id);
  });

  return (
    <Card>
      <ListRow
        icon="arrow-undo-outline"
        tone="danger"
        title={describe(change)}
        subtitle={formatDayAndTime(change.updatedAt, business)}
      />
      <Notice tone="danger" message={error.message} />
      {waiting.length > 0 && <Text variant="caption">Waiting on this: {waiting.join("; ")}</Text>}
      {Fix && <Fix entry={entry} />}
      <Row even>
        <Button compact variant="secondary" title="Try again" busy={retrying} onPress={retry} />
        {!carriesMoney(change) && <Button compact variant="dangerPlain" title="Discard" onPress={discard} />}
      </Row>
    </Card>
  );
}
