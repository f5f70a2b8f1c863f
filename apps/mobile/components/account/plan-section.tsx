import type { Account } from "@signal-caller/api-client/schema";
import {
  CreditCardIcon,
  CrownIcon,
  ExternalLinkIcon,
  IconCircle,
  ListCard,
  ListRow,
  Notice,
  Section,
  useToast,
  ZapIcon,
} from "@signal-caller/ui";

import type { Store } from "../../lib/billing/billing";
import { describeDailyLimits, describeRenewal } from "../../lib/billing/plan-wording";
import { STORES } from "../../lib/billing/stores";
import { useManageSubscription } from "../../lib/billing/use-manage-subscription";
import { useUsage } from "../../lib/usage/usage-store";
import { UpgradeCard } from "../home/upgrade-card";

function PlanRow({ account }: { account: Account }) {
  const usage = useUsage();

  return account.plan === "elite" ? (
    <ListRow
      title="Elite"
      subtitle={describeRenewal(account)}
      leading={<IconCircle icon={CrownIcon} variant="gold" />}
    />
  ) : (
    <ListRow
      title="Free"
      subtitle={usage && describeDailyLimits(usage.freeLimits)}
      leading={<IconCircle icon={ZapIcon} />}
    />
  );
}

function ManageRow({ store }: { store: Store }) {
  const manageSubscription = useManageSubscription();
  const showToast = useToast();
  const storeName = STORES[store].name;

  function handlePress() {
    manageSubscription.mutate(store, {
      onError: () => showToast(`We couldn’t open ${storeName}.`, "error"),
    });
  }

  return (
    <ListRow
      leading={<IconCircle icon={CreditCardIcon} />}
      title="Manage subscription"
      subtitle={`Billed through ${storeName}`}
      trailing={<ExternalLinkIcon size={18} color="$muted" />}
      onPress={handlePress}
    />
  );
}

export function PlanSection({ account }: { account: Account }) {
  const { plan, store, hasPaymentIssue } = account;

  return (
    <Section label="Plan">
      {hasPaymentIssue && (
        <Notice
          variant="warning"
          title="Your last payment failed"
          message={`Update your payment method to ${plan === "elite" ? "keep Elite" : "get Elite back"}.`}
        />
      )}
      <ListCard>
        <PlanRow account={account} />
        {store && <ManageRow store={store} />}
      </ListCard>
      {plan === "free" && !hasPaymentIssue && <UpgradeCard />}
    </Section>
  );
}
