import { XStack } from "tamagui";

import { IconButton } from "../controls/icon-button";
import { SearchIcon, XIcon } from "../icons";
import { BaseInput, type InputProps } from "./base-input";
import { useFieldStatus } from "./field-frame";
import { useDelayedFocus } from "./use-delayed-focus";

interface SearchFieldProps extends Omit<InputProps, "error" | "ref"> {
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ autoFocus = false, ...props }: SearchFieldProps) {
  const inputRef = useDelayedFocus(autoFocus);
  const [status, focusProps] = useFieldStatus(props);
  return (
    <XStack
      alignItems="center"
      gap={10}
      paddingLeft="$lg"
      paddingRight="$xs"
      borderRadius="$pill"
      borderWidth={1.5}
      borderColor={status === "focused" ? "$accent" : "$raised"}
      backgroundColor="$raised"
    >
      <SearchIcon color="$muted" />
      <BaseInput
        ref={inputRef}
        role="searchbox"
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        {...focusProps}
        style={{ flex: 1, fontSize: 15 }}
      />
      {props.value !== "" && (
        <IconButton
          icon={XIcon}
          size="small"
          tone="muted"
          label="Clear text"
          onPress={() => props.onChangeText("")}
        />
      )}
    </XStack>
  );
}
