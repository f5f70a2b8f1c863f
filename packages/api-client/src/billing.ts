import { apiClient } from "./client";
import type { Account, ReceiptRequest } from "./schema";

/** Resolves only if the receipt grants Elite. Sending a receipt again is safe. */
export async function submitReceipt(request: ReceiptRequest): Promise<Account> {
  const response = await apiClient.post<Account>("/billing/receipt", request);
  return response.data;
}

/** Makes the server ask the store now, instead of at its next scheduled check. */
export async function refreshSubscription(): Promise<Account> {
  const response = await apiClient.post<Account>("/billing/refresh");
  return response.data;
}
