import {
  Heading,
  IconButton,
  InfoIcon,
  ListCard,
  Sheet,
  Text,
  XStack,
  YStack,
} from "@signal-caller/ui";
import { type ReactNode, useState } from "react";

export interface Definition {
  term: string;
  description: string;
  /** The term's value in the current result. */
  value?: string;
}

function DefinitionRow({ term, description, value }: Definition) {
  return (
    <YStack gap="$xs" paddingVertical="$md">
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap="$md">
        <Heading>{term}</Heading>
        {value ? <Text variant="value">{value}</Text> : null}
      </XStack>
      <Text tone="muted">{description}</Text>
    </YStack>
  );
}

interface DefinitionsButtonProps {
  title: string;
  definitions: readonly Definition[];
  /** Shown after the definitions. */
  children?: ReactNode;
}

/** Opens a sheet that explains a result's statistics in plain words. */
export function DefinitionsButton({ title, definitions, children }: DefinitionsButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={InfoIcon}
        size="small"
        tone="muted"
        label="Explain these numbers"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <ListCard>
          {definitions.map((definition) => (
            <DefinitionRow key={definition.term} {...definition} />
          ))}
        </ListCard>
        {children}
        <Text variant="caption" tone="muted" textAlign="center">
          These numbers describe past games. They don’t show a cause or predict the next one.
        </Text>
      </Sheet>
    </>
  );
}
