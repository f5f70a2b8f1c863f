import { createContext, type ReactNode, use, useCallback, useEffect, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { XStack, YStack } from "tamagui";

import { useAnnouncement } from "../feedback/use-announcement";
import { CircleAlertIcon, CircleCheckIcon } from "../icons";
import { FadeIn } from "../layout/fade-in";
import { Text } from "../text";
import { SIZE, SPACE } from "../theme/sizes";

const VARIANTS = {
  success: { icon: CircleCheckIcon, durationMs: 3000 },
  error: { icon: CircleAlertIcon, durationMs: 6000 },
} as const;

/** Keeps the toast above a screen's action bar. */
const BOTTOM_OFFSET = SIZE.button + 3 * SPACE.md;

interface ToastProps {
  message: string;
  variant: keyof typeof VARIANTS;
}

type ShowToast = (message: string, variant?: ToastProps["variant"]) => void;

const ToastContext = createContext<ShowToast | null>(null);

function Toast({ message, variant }: ToastProps) {
  const insets = useSafeAreaInsets();
  const Icon = VARIANTS[variant].icon;
  useAnnouncement(message);
  return (
    <YStack
      position="absolute"
      left="$lg"
      right="$lg"
      bottom={insets.bottom + BOTTOM_OFFSET}
      pointerEvents="none"
    >
      <FadeIn>
        <XStack
          alignSelf="center"
          maxWidth="100%"
          alignItems="center"
          gap="$sm"
          paddingHorizontal="$lg"
          paddingVertical="$md"
          borderRadius="$xl"
          backgroundColor="$text"
        >
          <Icon size={18} color="$background" />
          <Text role="status" variant="bodyStrong" color="$background">
            {message}
          </Text>
        </XStack>
      </FadeIn>
    </YStack>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, variant = "success") => setToast({ message, variant }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), VARIANTS[toast.variant].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast requires a UiProvider ancestor");
  return showToast;
}
