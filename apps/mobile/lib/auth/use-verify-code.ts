import { verifySignInCode } from "@signal-caller/api-client/auth";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useRef } from "react";

import { signIn } from "../session/session-store";

/** Signs in with a one-time code that was sent to `email`. */
export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  // A code is single use: if loading the account fails, the retry must reuse the token.
  const tokenRef = useRef<string>(null);

  return useMutation({
    mutationFn: async (code: string) => {
      tokenRef.current ??= await verifySignInCode({ email, code });
      await signIn(tokenRef.current);
    },
  });
}
