import { useEffect, useState } from "react";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Intro from "../../components/Intro.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import { messageOf, useAction } from "../../hooks/useAction.js";
import { usePhoneState } from "../../hooks/usePhoneState.js";
import { requestCode, signInWithCode } from "../../store/signIn.js";
import CodeBoxes, { CODE_LENGTH } from "./CodeBoxes.js";

const SECONDS_BEFORE_RESEND = 30;

function ResendButton({ email }) {
  const [seconds, setSeconds] = useState(SECONDS_BEFORE_RESEND);
  const [resend, busy] = useAction(async () => {
    await requestCode(email);
    setSeconds(SECONDS_BEFORE_RESEND);
  });
  useEffect(() => {
    const timer = seconds > 0 && setTimeout(() => setSeconds(seconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [seconds]);

  const title = seconds ? `Send a new code in ${seconds} s` : "Send a new code";
  return <Button variant="plain" title={title} disabled={seconds > 0} busy={busy} onPress={resend} />;
}

export default function CodeStep({ email, onBack }) {
  const savedLocally = usePhoneState((state) => state.config?.localMode && !state.config.emailLeaves);
  const [code, setCode] = useState("");
  const [error, setError] = useState(null);
  const [verify, busy] = useAction(
    (digits) => signInWithCode(email, digits),
    (refusal) => {
      setError(messageOf(refusal));
      // Without a connection the digits may still be right.
      if (refusal.code === "code_refused") setCode("");
    },
  );

  function type(digits) {
    setCode(digits);
    setError(null);
    // Typing on past a full code slides it along; that must not spend a try per key.
    if (digits.length === CODE_LENGTH && code.length < CODE_LENGTH) verify(digits);
  }

  return (
    <Page onBack={onBack}>
      <Intro title="Enter your code" message={`Six digits for ${email}. The code works for 10 minutes.`} />
      <Card>
        <CodeBoxes value={code} onChange={type} error={error} />
        <Button title="Sign in" disabled={code.length < CODE_LENGTH} busy={busy} onPress={() => verify(code)} />
      </Card>
      {savedLocally && (
        <Notice icon="terminal-outline" message="This server sends no email. The code is printed in its terminal." />
      )}
      <ResendButton email={email} />
    </Page>
  );
}
