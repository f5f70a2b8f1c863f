import { TextLink, XStack } from "@signal-caller/ui";

import { useOpenLegalPage } from "../../lib/account/use-open-legal-page";

const LINK_PROPS = { role: "link", size: "small", tone: "muted" } as const;

export function LegalLinks() {
  const openLegalPage = useOpenLegalPage();

  return (
    <XStack gap="$lg">
      <TextLink {...LINK_PROPS} label="Terms" onPress={() => openLegalPage("terms")} />
      <TextLink {...LINK_PROPS} label="Privacy" onPress={() => openLegalPage("privacy")} />
    </XStack>
  );
}
