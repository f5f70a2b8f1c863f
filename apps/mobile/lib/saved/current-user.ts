import { useSessionStore } from "../session/session-store";

/** Empty only while a signed-in screen unmounts after sign-out. */
export function useUserId(): string {
  return useSessionStore((state) => state.account?.id ?? "");
}

export function isCurrentUser(userId: string): boolean {
  return useSessionStore.getState().account?.id === userId;
}
