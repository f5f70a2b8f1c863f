import { Button, SPACE, TextLink, XStack } from "@signal-caller/ui";

import { useOpenLegalPage } from "../../lib/account/use-open-legal-page";
import { type Checkout, type CheckoutStatus, useCheckout } from "../../lib/billing/use-checkout";
import { goBack } from "../../lib/navigation/go-back";
import { useIsOnline } from "../../lib/network/network-store";
import { CheckoutNotice } from "./checkout-notice";
import { OfferPanel } from "./offer-panel";

const PROGRESS_LABELS: Partial<Record<CheckoutStatus, string>> = {
  purchasing: "Waiting for the store…",
  restoring: "Restoring…",
  delivering: "Turning on Elite…",
};

const LINK_STYLE = { tone: "muted", size: "small" } as const;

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
  const openLegalPage = useOpenLegalPage();

  return (
    <>
      <CheckoutNotice status={checkout.status} />
      <MainAction checkout={checkout} />
      <XStack flexWrap="wrap" justifyContent="center" columnGap="$xl" marginVertical={-SPACE.sm}>
        <TextLink
          {...LINK_STYLE}
          label="Restore purchase"
          isDisabled={!isOnline || checkout.status in PROGRESS_LABELS}
          onPress={() => void checkout.restore()}
        />
        <TextLink
          {...LINK_STYLE}
          role="link"
          label="Terms"
          onPress={() => openLegalPage("terms")}
        />
        <TextLink
          {...LINK_STYLE}
          role="link"
          label="Privacy"
          onPress={() => openLegalPage("privacy")}
        />
      </XStack>
    </>
  );
}
