import { requestSignInCode } from "@signal-caller/api-client/auth";
import { ApiError } from "@signal-caller/api-client/errors";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

export interface SentCode {
  email: string;
  resendAfterSeconds: number;
}

async function sendCode(email: string): Promise<SentCode> {
  try {
    const { resendAfterSeconds } = await requestSignInCode({ email });
    return { email, resendAfterSeconds };
  } catch (error) {
    // A code went to this address seconds ago, so the user should go on to enter it.
    if (error instanceof ApiError && error.code === "resend_too_soon") {
      return { email, resendAfterSeconds: error.retryAfterSeconds };
    }
    throw error;
  }
}

export function useSendCode(
  onSent: (sentCode: SentCode) => void,
): UseMutationResult<SentCode, Error, string> {
  return useMutation({ mutationFn: sendCode, onSuccess: (sentCode) => onSent(sentCode) });
}
