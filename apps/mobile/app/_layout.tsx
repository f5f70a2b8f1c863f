import { Stack } from "expo-router";

import { NavigationTheme } from "../components/shell/navigation-theme";
import { useIsSignedIn } from "../lib/session/session-store";

export { ErrorScreen as ErrorBoundary } from "../components/shell/error-screen";

export default function RootLayout() {
  const isSignedIn = useIsSignedIn();

  return (
    <NavigationTheme>
      <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
        <Stack.Protected guard={isSignedIn} redirectTo="(auth)/sign-in">
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn} redirectTo="(app)">
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </Stack>
    </NavigationTheme>
  );
}
