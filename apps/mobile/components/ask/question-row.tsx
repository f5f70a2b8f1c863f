import type { PlayerSummary } from "@signal-caller/api-client/schema";
import { Avatar, ListRow, MessageCircleQuestionMarkIcon } from "@signal-caller/ui";

import { useIsOnline } from "../../lib/network/network-store";

interface QuestionRowProps {
  question: string;
  player?: PlayerSummary;
  onSelect: (question: string) => void;
}

export function QuestionRow({ question, player, onSelect }: QuestionRowProps) {
  const isOnline = useIsOnline();
  return (
    <ListRow
      variant="plain"
      leading={player && <Avatar name={player.name} color={player.teamColor} />}
      icon={player ? undefined : MessageCircleQuestionMarkIcon}
      title={question}
      isDisabled={!isOnline}
      onPress={() => onSelect(question)}
    />
  );
}
