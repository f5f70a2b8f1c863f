import { useState } from "react";

import type { SentCode } from "../../lib/auth/use-send-code";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";

export function SignInScreen() {
  const [lastEmail, setLastEmail] = useState("");
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  function handleSent(nextSentCode: SentCode) {
    setLastEmail(nextSentCode.email);
    setSentCode(nextSentCode);
  }

  return sentCode ? (
    <CodeStep {...sentCode} onChangeEmail={() => setSentCode(null)} />
  ) : (
    <EmailStep initialEmail={lastEmail} onSent={handleSent} />
  );
}
