import { HourglassIcon, Notice } from "@signal-caller/ui";
import type { ComponentProps } from "react";

import type { CheckoutStatus } from "../../lib/billing/use-checkout";

const NOTICES: Partial<Record<CheckoutStatus, ComponentProps<typeof Notice>>> = {
  cancelled: { message: "Purchase cancelled. You weren’t charged." },
  purchaseFailed: {
    variant: "error",
    title: "That didn’t go through",
    message: "Check your connection and payment method, then try again.",
  },
  pending: {
    variant: "warning",
    icon: HourglassIcon,
    title: "Your purchase is pending",
    message: "Elite turns on once it’s approved. You can keep using the app.",
  },
  undelivered: {
    variant: "warning",
    title: "Your purchase is safe",
    message: "We couldn’t turn on Elite just yet. We’ll keep trying.",
  },
  inUse: {
    variant: "warning",
    title: "Elite is on another account",
    message: "Sign in with the e-mail you used when you subscribed.",
  },
  inactive: { variant: "warning", message: "That subscription is no longer active." },
  invalid: {
    variant: "error",
    title: "The store couldn’t confirm that",
    message: "If you were charged, tap Restore purchase in a few minutes.",
  },
  nothingToRestore: {
    variant: "warning",
    title: "Nothing to restore",
    message: "This store account has no active Elite subscription.",
  },
  restoreFailed: { variant: "error", message: "We couldn’t check your purchases. Try again." },
};

export function CheckoutNotice({ status }: { status: CheckoutStatus }) {
  const notice = NOTICES[status];
  return notice ? <Notice {...notice} /> : null;
}
