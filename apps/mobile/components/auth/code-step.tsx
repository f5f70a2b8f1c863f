import { hasErrorCode } from "@signal-caller/api-client/errors";
import { Button, CodeField, FieldError, Text, TextLink, useToast } from "@signal-caller/ui";
import { useEffect, useState } from "react";
import { BackHandler } from "react-native";

import { getErrorMessage } from "../../lib/api/error-message";
import { useCountdown } from "../../lib/auth/use-countdown";
import { type SentCode, useSendCode } from "../../lib/auth/use-send-code";
import { useVerifyCode } from "../../lib/auth/use-verify-code";
import { SignInLayout } from "./sign-in-layout";

const CODE_LENGTH = 6;

interface CodeStepProps extends SentCode {
  onChangeEmail: () => void;
}

export function CodeStep({ email, resendAfterSeconds, onChangeEmail }: CodeStepProps) {
  const [code, setCode] = useState("");
  const showToast = useToast();
  const { remainingSeconds, restart } = useCountdown(resendAfterSeconds);
  const verifyCode = useVerifyCode(email);
  const resendCode = useSendCode((sentCode) => {
    setCode("");
    verifyCode.reset();
    restart(sentCode.resendAfterSeconds);
    showToast("New code sent");
  });
  const isCodeRejected = hasErrorCode(verifyCode.error, "invalid_code");
  const canRetry = verifyCode.isError && !isCodeRejected;

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onChangeEmail();
      return true;
    });
    return () => subscription.remove();
  }, [onChangeEmail]);

  function handleChangeCode(digits: string) {
    setCode(digits);
    if (digits.length === CODE_LENGTH) {
      verifyCode.mutate(digits);
    } else {
      verifyCode.reset();
    }
  }

  const footer = (
    <>
      {resendCode.isError && <FieldError message={getErrorMessage(resendCode.error)} />}
      {verifyCode.isPending || canRetry ? (
        <Button
          label={canRetry ? "Try again" : "Signing in"}
          onPress={() => verifyCode.mutate(code)}
          isLoading={verifyCode.isPending}
        />
      ) : (
        <Button
          label={
            remainingSeconds > 0 ? `Send a new code in ${remainingSeconds}s` : "Send a new code"
          }
          onPress={() => resendCode.mutate(email)}
          isLoading={resendCode.isPending}
          isDisabled={remainingSeconds > 0}
        />
      )}
      <TextLink tone="muted" label="Use a different e-mail" onPress={onChangeEmail} />
    </>
  );

  return (
    <SignInLayout
      title="Check your e-mail"
      description={
        <>
          Enter the six-digit code we sent to{"\n"}
          <Text variant="bodyStrong">{email}</Text>
        </>
      }
      footer={footer}
    >
      <CodeField
        autoFocus
        label="Six-digit code"
        length={CODE_LENGTH}
        value={code}
        onChangeText={handleChangeCode}
        // A rejected code is selected, so that typing or pasting replaces it.
        selection={isCodeRejected ? { start: 0, end: CODE_LENGTH } : undefined}
        error={verifyCode.isError ? getErrorMessage(verifyCode.error) : undefined}
      />
      <Text variant="caption" tone="muted">
        The code works for 10 minutes. Can’t find it? Check your spam folder.
      </Text>
    </SignInLayout>
  );
}
