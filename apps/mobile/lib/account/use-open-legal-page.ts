import { useToast } from "@signal-caller/ui";
import { Linking } from "react-native";

import { useAdapters } from "../adapters/adapters";

type LegalPage = "terms" | "privacy" | "delete-account";

/** Returns a function that opens one of the server's public pages in the browser. */
export function useOpenLegalPage(): (page: LegalPage) => void {
  const { apiUrl } = useAdapters();
  const showToast = useToast();
  return (page) => {
    Linking.openURL(`${apiUrl}/legal/${page}`).catch(() => {
      showToast("We couldn’t open your browser.", "error");
    });
  };
}
