import { apiClient } from "./client";
import type { Usage } from "./schema";

export async function getUsage(): Promise<Usage> {
  const response = await apiClient.get<Usage>("/usage");
  return response.data;
}
