import type { ReactNode } from "react";
import { View as NativeView } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { View, XStack, YStack } from "tamagui";

import { IconButton } from "../controls/icon-button";
import { XIcon } from "../icons";
import { ActionBar } from "../layout/action-bar";
import { KeyboardFrame } from "../layout/keyboard-frame";
import { ScrollArea } from "../layout/scroll-area";
import { Heading } from "../text";
import { SPACE } from "../theme/sizes";
import { BaseModal, type ModalProps, Scrim } from "./base-modal";
import { useSheetDrag } from "./use-sheet-drag";

interface SheetProps extends ModalProps {
  headerAction?: ReactNode;
  footer?: ReactNode;
  /** False gives a full-height sheet with an unpadded flex area, for a `VirtualList`. */
  scrollable?: boolean;
}

function SheetPanel({
  title,
  onClose,
  headerAction,
  footer,
  scrollable = true,
  children,
}: SheetProps) {
  const { panHandlers, panelStyle } = useSheetDrag(onClose);
  const flexGrow = scrollable ? 0 : 1;
  return (
    <Animated.View style={[{ flexGrow, flexShrink: 1 }, panelStyle]}>
      <YStack
        flexGrow={flexGrow}
        flexShrink={1}
        borderTopLeftRadius="$xl"
        borderTopRightRadius="$xl"
        borderTopWidth={1}
        borderColor="$border"
        backgroundColor="$background"
      >
        <NativeView {...panHandlers}>
          <View
            alignSelf="center"
            width={40}
            height={5}
            marginTop="$sm"
            borderRadius="$pill"
            backgroundColor="$border"
          />
          <XStack
            alignItems="center"
            gap="$sm"
            paddingLeft="$lg"
            paddingRight={6}
            paddingTop="$xxs"
          >
            <Heading variant="headline" flex={1} numberOfLines={2}>
              {title}
            </Heading>
            {headerAction}
            <IconButton icon={XIcon} tone="muted" label="Close" onPress={onClose} />
          </XStack>
        </NativeView>
        {scrollable ? (
          <ScrollArea hasBottomInset={!footer}>{children}</ScrollArea>
        ) : (
          <YStack flex={1}>{children}</YStack>
        )}
        {footer && <ActionBar>{footer}</ActionBar>}
      </YStack>
    </Animated.View>
  );
}

/** A bottom sheet that is as tall as its content, up to the height of the window. */
export function Sheet(props: SheetProps) {
  const insets = useSafeAreaInsets();
  const { isOpen, onClose, title } = props;
  return (
    <BaseModal isOpen={isOpen} onClose={onClose} title={title} transition="fade">
      <KeyboardFrame>
        <YStack flex={1} justifyContent="flex-end" paddingTop={insets.top + SPACE.xl}>
          <Scrim onPress={onClose} />
          <SheetPanel {...props} />
        </YStack>
      </KeyboardFrame>
    </BaseModal>
  );
}
