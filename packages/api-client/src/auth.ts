import { apiClient } from "./client";
import type { CodeRequest, CodeResponse, TokenResponse, VerifyRequest } from "./schema";

export async function requestSignInCode(request: CodeRequest): Promise<CodeResponse> {
  const response = await apiClient.post<CodeResponse>("/auth/code", request);
  return response.data;
}

/** Exchanges a one-time code for a session token. */
export async function verifySignInCode(request: VerifyRequest): Promise<string> {
  const response = await apiClient.post<TokenResponse>("/auth/verify", request);
  return response.data.token;
}
