import { apiClient } from "./client";
import type { Account } from "./schema";

export async function getAccount(): Promise<Account> {
  const response = await apiClient.get<Account>("/account");
  return response.data;
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete("/account");
}
