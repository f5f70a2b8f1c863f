import { createApp } from "@signal-caller/mobile/create-app";
import { registerRootComponent } from "expo";

import { FakeStoreSheet } from "./fake-store-sheet";
import { fakeBilling } from "./fakeBilling";
import { platformAdapters } from "./platform-adapters";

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
