import { Modal, Pressable, StyleSheet, Text, View } from "react-native";
import { create } from "zustand";

interface SheetContent {
  message: string;
  buttons: { label: string; onPress: () => void }[];
}

const TITLE = "Fake store";

const useSheetStore = create<{ content: SheetContent | null }>(() => ({ content: null }));

/** Opens the sheet. Resolves with the pressed choice, or with null for Cancel. */
export function requestChoice<Choice extends string>(
  message: string,
  choices: Choice[],
): Promise<Choice | null> {
  return new Promise((resolve) => {
    const buttons = [...choices, null].map((choice) => ({
      label: choice ?? "Cancel",
      onPress() {
        useSheetStore.setState({ content: null });
        resolve(choice);
      },
    }));
    useSheetStore.setState({ content: { message, buttons } });
  });
}

/** Stands in for the store's own sheets, so it is drawn outside the app and its theme. */
export function FakeStoreSheet() {
  const content = useSheetStore((state) => state.content);
  if (!content) {
    return null;
  }

  return (
    <Modal transparent aria-label={TITLE} onRequestClose={content.buttons.at(-1)?.onPress}>
      <View style={styles.scrim}>
        <View style={styles.sheet}>
          <Text role="heading" style={styles.title}>
            {TITLE}
          </Text>
          <Text style={styles.message}>{content.message}</Text>
          {content.buttons.map(({ label, onPress }) => (
            <Pressable
              key={label}
              role="button"
              onPress={onPress}
              style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
            >
              <Text style={styles.buttonLabel}>{label}</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: "#00000099" },
  sheet: {
    gap: 8,
    padding: 20,
    paddingBottom: 48,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: "#f2f2f7",
  },
  title: { fontSize: 20, fontWeight: "700", color: "#000000" },
  message: { marginBottom: 8, fontSize: 15, color: "#3c3c43" },
  button: { alignItems: "center", padding: 14, borderRadius: 12, backgroundColor: "#ffffff" },
  pressedButton: { opacity: 0.6 },
  buttonLabel: { fontSize: 17, color: "#0058d0" },
});
