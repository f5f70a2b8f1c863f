import { savedKeys } from "@signal-caller/api-client/saved";

import { fakeApi } from "../../test/fake-api";
import { ITEM_URL_PATTERN } from "../../test/fake-saved-api";
import { buildAccount } from "../../test/fixtures/core";
import { buildSavedScenario } from "../../test/fixtures/saved";
import { queryClient } from "../api/query-client";
import { useSessionStore } from "../session/session-store";
import { getLoadedList, updateSummary } from "./list-updates";
import {
  applyPendingViews,
  recordView,
  uploadPendingViews,
  usePendingViews,
} from "./pending-views";

const ACCOUNT = buildAccount();
const ITEM = buildSavedScenario({ lastOpenedAt: "2026-10-01T12:00:00.500900Z" });
const LIST = { items: [ITEM], deletesAt: null };
const VIEW_STATE = { section: "games", scrollY: 300 };

beforeEach(() => {
  useSessionStore.setState({ account: ACCOUNT });
  queryClient.setQueryData(savedKeys.list(ACCOUNT.id), LIST);
});

test("a late response to an upload does not undo a rerun", async () => {
  fakeApi.onPatch(ITEM_URL_PATTERN).reply(200, { ...ITEM, viewState: VIEW_STATE });
  recordView(ACCOUNT.id, ITEM.id, VIEW_STATE);

  const upload = uploadPendingViews(ACCOUNT.id, usePendingViews.getState());
  updateSummary(ACCOUNT.id, ITEM.id, { revision: 2 });
  await upload;

  expect(getLoadedList(ACCOUNT.id)?.items).toMatchObject([{ revision: 2, viewState: VIEW_STATE }]);
});

test("a pending view does not hide a newer one from another device", () => {
  const views = { [ITEM.id]: { lastOpenedAt: "2026-10-01T11:00:00Z", viewState: VIEW_STATE } };

  expect(applyPendingViews(LIST, views)).toEqual(LIST);
});

test("a view is dated after the last known one when the device's clock is behind", () => {
  jest.useFakeTimers({ now: new Date("2026-10-01T09:00:00Z") });

  recordView(ACCOUNT.id, ITEM.id, VIEW_STATE);

  expect(usePendingViews.getState()[ITEM.id]?.lastOpenedAt).toBe("2026-10-01T12:00:00.501Z");
});
