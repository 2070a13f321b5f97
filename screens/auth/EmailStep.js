import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import Intro from "../../components/Intro.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import { email as emailField, parseInput } from "../../domain/core/fields.js";
import { useAction } from "../../hooks/useAction.js";
import { useForm } from "../../hooks/useForm.js";
import { usePhoneState } from "../../hooks/usePhoneState.js";
import { signInWithPasskey } from "../../store/passkeys.js";
import { openSampleSalon, requestCode } from "../../store/signIn.js";
import { suggestedRegion } from "../../utils/locale.js";

export default function EmailStep({ email, onSent }) {
  const localMode = usePhoneState((state) => state.config?.localMode);
  const farewell = usePhoneState((state) => state.farewell);
  const [lookAround, opening] = useAction(() => openSampleSalon(suggestedRegion().timeZone));
  const [presentPasskey, presenting] = useAction(signInWithPasskey);
  const form = useForm(
    { email },
    {
      parsers: { email: (typed) => parseInput(emailField, typed) },
      async onSubmit(values) {
        await requestCode(values.email);
        onSent(values.email);
      },
    },
  );

  return (
    <Page root>
      <Intro
        eyebrow="Chairside"
        title="Your salon, in one hand"
        message="Sign in to run your schedule, clients and till. New here? The same step starts your business."
      />
      <Notice tone="warning" message={farewell} />
      <Card>
        <Field
          label="Email"
          kind="email"
          autoComplete="email"
          enterKeyHint="send"
          placeholder="you@example.com"
          onSubmitEditing={form.submit}
          {...form.field("email")}
        />
        <Notice tone="danger" message={form.error} />
        <Button title="Email me a code" busy={form.busy} onPress={form.submit} />
      </Card>
      <Button variant="secondary" icon="key-outline" title="Use a passkey" busy={presenting} onPress={presentPasskey} />
      {localMode && (
        <Button
          variant="plain"
          icon="sparkles-outline"
          title="Look around a sample salon"
          busy={opening}
          onPress={lookAround}
        />
      )}
    </Page>
  );
}
