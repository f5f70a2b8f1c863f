import { type ReactNode, useEffect } from "react";
import { Keyboard, Modal } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Theme, useThemeName, View } from "tamagui";

export interface ModalProps {
  isOpen: boolean;
  /** Also called by the Android back button and the VoiceOver escape gesture. */
  onClose: () => void;
  title: string;
  children: ReactNode;
}

interface BaseModalProps extends ModalProps {
  transition: "fade" | "slide";
}

/** The platform's modal window. It confines screen-reader focus and unmounts closed content. */
export function BaseModal({ isOpen, onClose, title, transition, children }: BaseModalProps) {
  const isMotionReduced = useReducedMotion();
  const themeName = useThemeName();

  // A `KeyboardFrame` only avoids a keyboard that opens after it has mounted.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <Modal
      visible={isOpen}
      onRequestClose={onClose}
      aria-label={title}
      animationType={isMotionReduced ? "none" : transition}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Theme name={themeName}>
        {/* View flattening would remove this view, and its escape handler with it. */}
        <View flex={1} collapsable={false} onAccessibilityEscape={onClose}>
          {children}
        </View>
      </Theme>
    </Modal>
  );
}

/** Dims the screen behind a modal. Screen readers use the modal's own dismiss button. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <View
      aria-hidden
      position="absolute"
      inset={0}
      backgroundColor="$scrim"
      onPress={() => onPress()}
    />
  );
}
