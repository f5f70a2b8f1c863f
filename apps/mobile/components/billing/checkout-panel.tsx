import { Button, SPACE, TextLink, XStack } from "@signal-caller/ui";

import { type Checkout, type CheckoutStatus, useCheckout } from "../../lib/billing/use-checkout";
import { goBack } from "../../lib/navigation/go-back";
import { useIsOnline } from "../../lib/network/network-store";
import { LegalLinks } from "../shell/legal-links";
import { CheckoutNotice } from "./checkout-notice";
import { OfferPanel } from "./offer-panel";

const PROGRESS_LABELS: Partial<Record<CheckoutStatus, string>> = {
  purchasing: "Waiting for the store…",
  restoring: "Restoring…",
  delivering: "Turning on Elite…",
};

/** Offers no second purchase while the first one is pending or undelivered. */
function MainAction({ checkout }: { checkout: Checkout }) {
  const { status, purchase, retryDelivery } = checkout;
  switch (status) {
    case "pending":
      return <Button variant="secondary" label="Got it" onPress={goBack} />;
    case "undelivered":
      return <Button variant="elite" label="Try again now" onPress={() => void retryDelivery()} />;
    default:
      return (
        <OfferPanel progressLabel={PROGRESS_LABELS[status]} onSubscribe={() => void purchase()} />
      );
  }
}

export function CheckoutPanel({ accountId }: { accountId: string }) {
  const checkout = useCheckout(accountId);
  const isOnline = useIsOnline();

  return (
    <>
      <CheckoutNotice status={checkout.status} />
      <MainAction checkout={checkout} />
      <XStack flexWrap="wrap" justifyContent="center" columnGap="$lg" marginVertical={-SPACE.sm}>
        <TextLink
          tone="muted"
          size="small"
          label="Restore purchase"
          isDisabled={!isOnline || checkout.status in PROGRESS_LABELS}
          onPress={() => void checkout.restore()}
        />
        <LegalLinks />
      </XStack>
    </>
  );
}
