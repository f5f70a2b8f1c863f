import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { YStack } from "tamagui";

import { Button } from "../controls/button";
import { Card } from "../layout/card";
import { KeyboardFrame } from "../layout/keyboard-frame";
import { Heading, Text } from "../text";
import { SPACE } from "../theme/sizes";
import { BaseModal, Scrim } from "./base-modal";

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  variant?: "primary" | "danger";
  /** While true, the dialog cannot be dismissed. */
  isLoading?: boolean;
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onCancel,
  variant = "primary",
  isLoading = false,
  children,
}: ConfirmDialogProps) {
  const insets = useSafeAreaInsets();

  function handleDismiss() {
    if (!isLoading) onCancel();
  }

  return (
    <BaseModal isOpen={isOpen} onClose={handleDismiss} title={title} transition="fade">
      <KeyboardFrame>
        <YStack
          flex={1}
          alignItems="center"
          justifyContent="center"
          paddingHorizontal="$lg"
          paddingTop={insets.top + SPACE.lg}
          paddingBottom={insets.bottom + SPACE.lg}
        >
          <Scrim onPress={handleDismiss} />
          <Card
            role="alertdialog"
            aria-label={title}
            flexShrink={1}
            width="100%"
            maxWidth={342}
            padding={20}
            borderRadius="$xl"
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={{ gap: SPACE.md, paddingBottom: SPACE.md }}
            >
              <Heading variant="headline">{title}</Heading>
              <Text tone="muted">{message}</Text>
              {children}
            </ScrollView>
            <Button
              variant={variant}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button
              variant="secondary"
              label={cancelLabel}
              isDisabled={isLoading}
              onPress={onCancel}
            />
          </Card>
        </YStack>
      </KeyboardFrame>
    </BaseModal>
  );
}
