import { useEffect, useState } from "react";

import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import IconButton from "../../components/IconButton.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import Spinner from "../../components/Spinner.js";
import { formatDay } from "../../domain/time/format.js";
import { messageOf, useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { confirm } from "../../store/confirm.js";
import { addPasskey, listPasskeys, removePasskey } from "../../store/passkeys.js";

const REMOVAL = {
  title: "Remove this passkey?",
  message: "It will no longer sign you in. An emailed code still will.",
  confirmLabel: "Remove",
  danger: true,
};

function PasskeyRow({ passkey: { name, createdAt, lastUsedAt }, onRemove }) {
  const business = useBusiness();
  const day = (instant) => formatDay(instant, business, "D MMM YYYY");
  return (
    <ListRow
      icon="key-outline"
      title={name}
      subtitle={`Added ${day(createdAt)}\n${lastUsedAt ? `Last used ${day(lastUsedAt)}` : "Not used yet"}`}
      mark={<IconButton plain icon="trash-outline" label={`Remove ${name}`} onPress={onRemove} />}
    />
  );
}

export default function PasskeysScreen() {
  const [passkeys, setPasskeys] = useState(null);
  const [error, setError] = useState(null);
  const showError = (failure) => setError(messageOf(failure));

  const [refreshAfter, busy] = useAction(async (step) => {
    setError(null);
    await step?.();
    setPasskeys(await listPasskeys());
  }, showError);
  const remove = async (id) => (await confirm(REMOVAL)) && refreshAfter(() => removePasskey(id));

  useEffect(() => {
    listPasskeys().then(setPasskeys, showError);
  }, []);

  const footer = (
    <>
      <Notice tone="danger" message={error} {...(!passkeys && { action: "Retry", onPress: refreshAfter })} />
      <Button icon="add" title="Add a passkey" busy={busy} onPress={() => refreshAfter(addPasskey)} />
    </>
  );

  return (
    <Page title="Passkeys" footer={footer}>
      {!passkeys && !error && <Spinner />}
      {passkeys?.length === 0 && (
        <EmptyState
          icon="key-outline"
          title="No passkeys yet"
          message="Add one to sign in with your face, fingerprint or screen lock."
        />
      )}
      <RowGroup>
        {passkeys?.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} onRemove={() => remove(passkey.id)} />
        ))}
      </RowGroup>
    </Page>
  );
}
