import { createApp } from "@signal-caller/mobile/create-app";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { FakeStoreSheet } from "./fake-store-sheet";
import { fakeBilling } from "./fakeBilling";
import { createBrowserAdapters, createPhoneAdapters } from "./platform-adapters";

const platformAdapters = Platform.OS === "web" ? createBrowserAdapters() : createPhoneAdapters();
const App = createApp({ ...platformAdapters, billing: fakeBilling });

function DevApp() {
  return (
    <>
      <App />
      <FakeStoreSheet />
    </>
  );
}

registerRootComponent(DevApp);
