import {
  Button,
  formatCount,
  Notice,
  Skeleton,
  SkeletonGroup,
  Text,
  YStack,
} from "@signal-caller/ui";

import { useAdapters } from "../../lib/adapters/adapters";
import type { Offer } from "../../lib/billing/billing";
import { STORES } from "../../lib/billing/stores";
import { useOffer } from "../../lib/billing/use-offer";
import { useIsOnline } from "../../lib/network/network-store";

interface OfferPanelProps {
  /** Replaces "Subscribe" while a purchase or a restore runs. */
  progressLabel?: string;
  onSubscribe: () => void;
}

function formatOffer({ price, period: { count, unit } }: Offer): string {
  return count === 1 ? `${price} a ${unit}` : `${price} every ${formatCount(count, unit)}`;
}

function OfferTerms({ offer }: { offer: Offer }) {
  const { billing } = useAdapters();
  return (
    <YStack gap="$xxs">
      <Text variant="headline" textAlign="center">
        {formatOffer(offer)}
      </Text>
      <Text variant="caption" tone="muted" textAlign="center">
        Renews until you cancel in {STORES[billing.store].name}.
      </Text>
    </YStack>
  );
}

function OfferPlaceholder({ isOnline }: { isOnline: boolean }) {
  return isOnline ? (
    <SkeletonGroup aria-label="Loading the price" alignItems="center" gap="$sm">
      <Skeleton variant="line" width="50%" height={26} />
      <Skeleton variant="line" width="75%" height={13} />
    </SkeletonGroup>
  ) : (
    <Text tone="muted" textAlign="center">
      Go online to see the price.
    </Text>
  );
}

/** The store's price and the Subscribe button, which is never enabled without a price. */
export function OfferPanel({ progressLabel, onSubscribe }: OfferPanelProps) {
  const isOnline = useIsOnline();
  const { data: offer, isError, refetch } = useOffer();

  if (isError && !offer && !progressLabel) {
    return (
      <>
        <Notice variant="warning" message="We couldn’t load Elite’s price." />
        <Button variant="secondary" label="Try again" onPress={() => void refetch()} />
      </>
    );
  }
  return (
    <>
      {offer ? <OfferTerms offer={offer} /> : <OfferPlaceholder isOnline={isOnline} />}
      <Button
        variant="elite"
        label={progressLabel ?? "Subscribe"}
        isLoading={progressLabel !== undefined}
        isDisabled={!offer || !isOnline}
        onPress={onSubscribe}
      />
    </>
  );
}
