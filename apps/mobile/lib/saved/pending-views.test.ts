import { savedKeys } from "@signal-caller/api-client/saved";

import { buildAccount } from "../../test/fixtures/core";
import { buildSavedScenario } from "../../test/fixtures/saved";
import { queryClient } from "../api/query-client";
import { useSessionStore } from "../session/session-store";
import { applyPendingViews, recordView, usePendingViews } from "./pending-views";

const ITEM = buildSavedScenario({ lastOpenedAt: "2026-10-01T12:00:00.500900Z" });
const LIST = { items: [ITEM], deletesAt: null };
const VIEW_STATE = { section: "games", scrollY: 300 };

test("a pending view does not hide a newer one from another device", () => {
  const views = { [ITEM.id]: { lastOpenedAt: "2026-10-01T11:00:00Z", viewState: VIEW_STATE } };

  expect(applyPendingViews(LIST, views)).toEqual(LIST);
});

test("a view is dated after the last known one when the device's clock is behind", () => {
  jest.useFakeTimers({ now: new Date("2026-10-01T09:00:00Z") });
  const account = buildAccount();
  useSessionStore.setState({ account });
  queryClient.setQueryData(savedKeys.list(account.id), LIST);

  recordView(account.id, ITEM.id, VIEW_STATE);

  expect(usePendingViews.getState()[ITEM.id]?.lastOpenedAt).toBe("2026-10-01T12:00:00.501Z");
});
