import { Banner, WifiOffIcon } from "@signal-caller/ui";

import { useIsOnline } from "../../lib/network/network-store";

export function OfflineBanner() {
  return useIsOnline() ? null : <Banner icon={WifiOffIcon} message="Offline" />;
}
