import { zodResolver } from "@hookform/resolvers/zod";
import { hasErrorCode } from "@signal-caller/api-client/errors";
import { Button, MailIcon, Notice, TextField } from "@signal-caller/ui";
import { useController, useForm } from "react-hook-form";
import { Keyboard } from "react-native";

import { getErrorMessage } from "../../lib/api/error-message";
import { emailFormSchema } from "../../lib/auth/email-schema";
import { type SentCode, useSendCode } from "../../lib/auth/use-send-code";
import { useIsOnline } from "../../lib/network/network-store";
import { useSessionStore } from "../../lib/session/session-store";
import { ExampleVerdicts } from "./example-verdicts";
import { SignInLayout } from "./sign-in-layout";

interface EmailStepProps {
  initialEmail: string;
  onSent: (sentCode: SentCode) => void;
}

function getSendErrorMessage(error: Error): string {
  return hasErrorCode(error, "invalid_request")
    ? "We can’t send mail to that address. Check it for typos."
    : getErrorMessage(error);
}

export function EmailStep({ initialEmail, onSent }: EmailStepProps) {
  const isOnline = useIsOnline();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const sendCode = useSendCode(onSent);
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control: form.control, name: "email" });
  const submitForm = form.handleSubmit(({ email }) => {
    // The next step only avoids a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    sendCode.mutate(email);
  });
  const sendError = sendCode.error ? getSendErrorMessage(sendCode.error) : undefined;

  function handleChangeText(text: string) {
    field.onChange(text);
    if (sendCode.isError) {
      sendCode.reset();
    }
  }

  // The field is in the footer, which keeps both it and its button above the keyboard.
  const footer = (
    <>
      <TextField
        label="E-mail"
        placeholder="you@example.com"
        hint="New or returning, no password needed."
        error={fieldState.error?.message ?? sendError}
        value={field.value}
        onChangeText={handleChangeText}
        onSubmitEditing={() => void submitForm()}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        icon={MailIcon}
        label={sendCode.isError ? "Send it again" : "Send me a code"}
        onPress={() => void submitForm()}
        isLoading={sendCode.isPending}
        isDisabled={!isOnline}
      />
    </>
  );

  return (
    <SignInLayout
      title="Signal Caller"
      description="Every player has a split. Find out which ones are real before you set your lineup."
      footer={footer}
    >
      {hasExpired ? (
        <Notice
          variant="warning"
          title="Your sign-in has expired"
          message="Enter your e-mail and we’ll send you a new code."
        />
      ) : (
        <ExampleVerdicts />
      )}
    </SignInLayout>
  );
}
