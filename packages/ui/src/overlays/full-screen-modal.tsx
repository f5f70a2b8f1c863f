import type { ReactNode } from "react";

import { IconButton } from "../controls/icon-button";
import { XIcon } from "../icons";
import { Screen } from "../layout/screen";
import { ScreenHeader } from "../layout/screen-header";
import { BaseModal, type ModalProps } from "./base-modal";

interface FullScreenModalProps extends ModalProps {
  banner?: ReactNode;
  footer?: ReactNode;
  scrollable?: boolean;
}

export function FullScreenModal({
  isOpen,
  onClose,
  title,
  scrollable = false,
  ...screenProps
}: FullScreenModalProps) {
  const closeButton = <IconButton icon={XIcon} label="Close" onPress={onClose} />;
  return (
    <BaseModal isOpen={isOpen} onClose={onClose} title={title} transition="slide">
      <Screen
        header={<ScreenHeader title={title} leading={closeButton} />}
        scrollable={scrollable}
        {...screenProps}
      />
    </BaseModal>
  );
}
