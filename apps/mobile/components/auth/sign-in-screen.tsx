import { useState } from "react";

import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";

export function SignInScreen() {
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleSent(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep initialEmail={email} onSent={handleSent} />
  );
}
