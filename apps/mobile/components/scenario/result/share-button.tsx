import type { ScenarioResult, ScenarioSpec } from "@signal-caller/api-client/schema";
import { Button, Card, IconButton, Notice, ShareIcon, Sheet } from "@signal-caller/ui";
import { type ComponentRef, useRef, useState } from "react";
import { View } from "react-native";

import { useAdapters } from "../../../lib/adapters/adapters";
import { ShareCard } from "./share-card";

interface ShareButtonProps {
  spec: ScenarioSpec;
  result: ScenarioResult;
}

/** Opens a preview of the share card, and passes that view to the system's share sheet. */
export function ShareButton({ spec, result }: ShareButtonProps) {
  const { imageSharing } = useAdapters();
  const cardRef = useRef<ComponentRef<typeof View>>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [status, setStatus] = useState<"idle" | "sharing" | "failed">("idle");

  function openPreview() {
    setStatus("idle");
    setIsOpen(true);
  }

  async function shareCard() {
    if (!cardRef.current) return;
    setStatus("sharing");
    try {
      await imageSharing.shareView(cardRef.current, result.title);
      setStatus("idle");
    } catch {
      setStatus("failed");
    }
  }

  const footer = (
    <>
      {status === "failed" && (
        <Notice variant="error" message="We couldn’t share the image. Try again." />
      )}
      <Button
        icon={ShareIcon}
        label="Share image"
        isLoading={status === "sharing"}
        onPress={shareCard}
      />
    </>
  );

  return (
    <>
      <IconButton icon={ShareIcon} tone="onTeam" label="Share as image" onPress={openPreview} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Share as image"
        footer={footer}
      >
        <Card padding={0} overflow="hidden">
          {/* View flattening would remove this view, and the capture needs its native counterpart. */}
          <View ref={cardRef} collapsable={false}>
            <ShareCard spec={spec} result={result} />
          </View>
        </Card>
      </Sheet>
    </>
  );
}
