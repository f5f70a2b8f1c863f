import { FadeIn, Notice, Text, UsersIcon } from "@signal-caller/ui";

import { getErrorMessage } from "../../lib/api/error-message";
import type { AskState } from "../../lib/ask/use-ask";

/** Says why no Scenario opened or, before any reply, what to ask. */
export function ReplyNotice({ error, decline }: Pick<AskState, "error" | "decline">) {
  if (error) {
    return <Notice variant="error" message={getErrorMessage(error)} />;
  }
  if (!decline) {
    return (
      <Text variant="caption" tone="muted" paddingHorizontal="$xs">
        Name one player, plus a teammate or a situation. You’ll check the Scenario before it uses a
        run.
      </Text>
    );
  }
  const title = decline.title ?? undefined;
  const reason = decline.reason ?? "";
  return (
    <FadeIn>
      {decline.candidates?.length ? (
        <Notice variant="info" icon={UsersIcon} title={title} message={reason} />
      ) : (
        <Notice variant="warning" title={title} message={`${reason} No run was used.`} />
      )}
    </FadeIn>
  );
}
