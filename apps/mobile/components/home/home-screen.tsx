import { useCatalog } from "@signal-caller/api-client/catalog";
import { Text } from "@signal-caller/ui";

import { queryClient } from "../../lib/api/query-client";
import { useIsOnline } from "../../lib/network/network-store";
import { useIsElite } from "../../lib/session/session-store";
import { refreshSession } from "../../lib/session/use-session-refresh";
import { ExampleQuestions } from "../ask/example-questions";
import { RecentSavedItems } from "../saved/recent-saved-items";
import { AppScreen } from "../shell/app-screen";
import { PlanBadge } from "../shell/plan-badge";
import { ToolCards } from "./tool-cards";
import { UpgradeCard } from "./upgrade-card";
import { UsageCard } from "./usage-card";

async function refreshHome(): Promise<void> {
  await Promise.all([refreshSession(), queryClient.invalidateQueries()]);
}

export function HomeScreen() {
  const isElite = useIsElite();
  const isOnline = useIsOnline();
  const catalog = useCatalog().data;

  return (
    <AppScreen
      title="Signal Caller"
      navigation="menu"
      headerRight={<PlanBadge />}
      onRefresh={refreshHome}
    >
      <ToolCards />
      <UsageCard />
      {isElite ? <RecentSavedItems /> : <UpgradeCard />}
      {isOnline && <ExampleQuestions />}
      {catalog && (
        <Text variant="caption" tone="muted" textAlign="center" paddingTop="$xs">
          {catalog.freshness.label}
        </Text>
      )}
    </AppScreen>
  );
}
