import {
  BookOpenIcon,
  ExternalLinkIcon,
  FileTextIcon,
  ListCard,
  ListRow,
  Section,
  SegmentedControl,
  ShieldCheckIcon,
  Text,
  YStack,
} from "@signal-caller/ui";
import { router } from "expo-router";

import { useOpenLegalPage } from "../../lib/account/use-open-legal-page";
import { syncSubscription, useSubscriptionSync } from "../../lib/billing/subscription-sync";
import { useAccount } from "../../lib/session/session-store";
import {
  setThemePreference,
  type ThemePreference,
  useThemePreference,
} from "../../lib/theme/theme-store";
import { version } from "../../package.json";
import { AppScreen } from "../shell/app-screen";
import { PlanSection } from "./plan-section";
import { SessionSection } from "./session-section";

const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

const LEGAL_LINKS = [
  { page: "terms", title: "Terms of use", icon: FileTextIcon },
  { page: "privacy", title: "Privacy policy", icon: ShieldCheckIcon },
] as const;

function AboutSection() {
  const openLegalPage = useOpenLegalPage();

  return (
    <Section label="About">
      <ListCard>
        <ListRow
          icon={BookOpenIcon}
          title="How the numbers work"
          onPress={() => router.navigate("/methods")}
        />
        {LEGAL_LINKS.map(({ page, ...row }) => (
          <ListRow
            key={page}
            {...row}
            role="link"
            trailing={<ExternalLinkIcon size={18} color="$muted" />}
            onPress={() => openLegalPage(page)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function AccountScreen() {
  const account = useAccount();
  const themePreference = useThemePreference();
  useSubscriptionSync();

  if (!account) {
    return null;
  }
  return (
    <AppScreen title="Account" navigation="menu" onRefresh={syncSubscription}>
      <YStack gap="$xxs">
        <Text variant="caption" tone="muted">
          Signed in as
        </Text>
        <Text variant="title">{account.email}</Text>
      </YStack>
      <PlanSection account={account} />
      <Section label="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={themePreference}
          onChange={setThemePreference}
        />
      </Section>
      <AboutSection />
      <SessionSection account={account} />
      <Text variant="caption" tone="muted" textAlign="center">
        Signal Caller {version}
      </Text>
    </AppScreen>
  );
}
