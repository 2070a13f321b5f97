import { useCallback, useState } from "react";

import { useBackButton } from "../../hooks/useBackButton.js";
import CodeStep from "./CodeStep.js";
import EmailStep from "./EmailStep.js";

export default function SignInScreen() {
  const [email, setEmail] = useState("");
  const [codeSent, setCodeSent] = useState(false);
  const editEmail = useCallback(() => setCodeSent(false), []);
  useBackButton(codeSent ? editEmail : null);

  function onSent(address) {
    setEmail(address);
    setCodeSent(true);
  }

  return codeSent ? <CodeStep email={email} onBack={editEmail} /> : <EmailStep email={email} onSent={onSent} />;
}
