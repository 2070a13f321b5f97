import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "../../../components/Button.js";
import Field from "../../../components/Field.js";
import Icon from "../../../components/Icon.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import RowGroup from "../../../components/RowGroup.js";
import Text from "../../../components/Text.js";
import Touchable from "../../../components/Touchable.js";
import { earlierNoteFor } from "../../../domain/schedule/visits.js";
import { formatDay } from "../../../domain/time/format.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { useForm } from "../../../hooks/useForm.js";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard.js";
import { useQuery } from "../../../hooks/useRecords.js";
import { useServerQuery } from "../../../hooks/useServerQuery.js";
import { phone } from "../../../store/phone.js";
import { colors, layout, space } from "../../../theme/index.js";

function NoteForm({ entry, onDone }) {
  const form = useForm(
    { note: entry.note ?? "" },
    {
      async onSubmit(_, changed) {
        if ("note" in changed) await phone.dispatch("appointment.save", { id: entry.id, ...changed });
        onDone();
      },
    },
  );
  useLeaveGuard(form.dirty);
  return (
    <View style={styles.form}>
      <Field multiline autoFocus label="Note for this visit" hint="The client never sees it." {...form.field("note")} />
      <Notice tone="danger" message={form.error} />
      <Row even>
        <Button compact variant="secondary" title="Discard" onPress={onDone} />
        <Button compact title="Save note" busy={form.busy} onPress={form.submit} />
      </Row>
    </View>
  );
}

function Note({ label, text, lines }) {
  return (
    <View style={styles.note}>
      <Text variant="caption">{label}</Text>
      <Text numberOfLines={lines}>{text}</Text>
    </View>
  );
}

/** The note of an earlier visit. One that is too old for the phone to hold comes from the server. */
function useEarlierNote(entry, client) {
  const held = useQuery(earlierNoteFor, entry.id);
  // Starting a request takes a while, so it follows the first drawing.
  const enabled = useDeferredValue(true, false) && Boolean(client?.lastVisitAt) && !held;
  const { data } = useServerQuery(`/clients/${entry.clientId}/history`, { offset: 0 }, { enabled });
  const older = enabled && data ? data.appointments.filter(({ note }) => note).slice(0, 1) : [];
  return useQuery(earlierNoteFor, entry.id, older);
}

/** This visit's note, which a tap edits, above the last visit's and the client's own. */
export default function Notes({ entry, client }) {
  const business = useBusiness();
  const [editing, setEditing] = useState(false);
  const earlier = useEarlierNote(entry, client);
  const earlierDay = earlier && formatDay(earlier.start, business, "D MMM YYYY");
  return (
    <RowGroup>
      {editing ? (
        <NoteForm entry={entry} onDone={() => setEditing(false)} />
      ) : (
        <Touchable accessibilityHint="Edits the note" onPress={() => setEditing(true)} style={styles.own}>
          {entry.note ? (
            <Note label="Note for this visit" text={entry.note} />
          ) : (
            <Text variant="label" color={colors.pressed} style={styles.note}>
              Add a note for this visit
            </Text>
          )}
          <Icon name="pencil-outline" size={18} color={colors.pressed} />
        </Touchable>
      )}
      {earlier && (
        <Note
          label={earlier.isLast ? `Last visit's note · ${earlierDay}` : `Note from ${earlierDay}`}
          text={earlier.note}
        />
      )}
      {client?.notes ? <Note label={`About ${entry.firstName}`} text={client.notes} lines={3} /> : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  own: {
    minHeight: layout.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.chip,
  },
  note: { flexShrink: 1, paddingVertical: space.chip },
  form: { gap: space.between, paddingVertical: space.between },
});
