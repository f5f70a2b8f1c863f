import { requestSignInCode } from "@signal-caller/api-client/auth";
import { hasErrorCode } from "@signal-caller/api-client/errors";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

async function sendCode(email: string): Promise<void> {
  try {
    await requestSignInCode({ email });
  } catch (error) {
    // A code went to this address seconds ago, so the user should go on to enter it.
    if (!hasErrorCode(error, "resend_too_soon")) {
      throw error;
    }
  }
}

export function useSendCode(
  onSent: (email: string) => void,
): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: sendCode, onSuccess: (_, email) => onSent(email) });
}
