import { Button, PencilIcon, useIsCompact } from "@signal-caller/ui";

interface EditButtonProps {
  variant?: "primary" | "secondary";
  onPress: () => void;
}

export function EditButton({ variant = "secondary", onPress }: EditButtonProps) {
  const isCompact = useIsCompact();
  return (
    <Button
      fill
      variant={variant}
      icon={isCompact ? undefined : PencilIcon}
      label="Edit and rerun"
      onPress={onPress}
    />
  );
}
