import { MAX_SEARCH_LENGTH } from "@signal-caller/api-client/players";
import { FullScreenModal, SearchField, SkeletonList, YStack } from "@signal-caller/ui";
import { type ReactNode, useState } from "react";

import { OfflineBanner } from "../shell/offline-banner";

interface SearchAreaProps {
  searchLabel: string;
  autoFocus?: boolean;
  /** Renders the list for the trimmed search text. */
  children: (searchText: string) => ReactNode;
}

interface SearchModalProps extends SearchAreaProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  footer?: ReactNode;
}

// A closed modal unmounts this component, so each opening starts with an empty search.
function SearchArea({ searchLabel, autoFocus, children }: SearchAreaProps) {
  const [searchText, setSearchText] = useState("");
  return (
    <>
      <YStack paddingHorizontal="$lg" paddingVertical="$xs">
        <SearchField
          label={searchLabel}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus={autoFocus}
        />
      </YStack>
      {children(searchText.trim())}
    </>
  );
}

/** A full-screen list under a search field. */
export function SearchModal({ searchLabel, autoFocus, children, ...modalProps }: SearchModalProps) {
  return (
    <FullScreenModal banner={<OfflineBanner />} {...modalProps}>
      <SearchArea searchLabel={searchLabel} autoFocus={autoFocus}>
        {children}
      </SearchArea>
    </FullScreenModal>
  );
}

export function SearchSkeleton() {
  return (
    <YStack paddingHorizontal="$lg" paddingTop="$sm">
      <SkeletonList />
    </YStack>
  );
}
