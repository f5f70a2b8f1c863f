import { apiClient } from "./client";
import type { CodeRequest, TokenResponse, VerifyRequest } from "./schema";

export async function requestSignInCode(request: CodeRequest): Promise<void> {
  await apiClient.post("/auth/code", request);
}

/** Exchanges a one-time code for a session token. */
export async function verifySignInCode(request: VerifyRequest): Promise<string> {
  const response = await apiClient.post<TokenResponse>("/auth/verify", request);
  return response.data.token;
}
