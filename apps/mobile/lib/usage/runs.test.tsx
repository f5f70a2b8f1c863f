import { ApiError } from "@signal-caller/api-client/errors";
import { act } from "@testing-library/react-native";
import { View } from "react-native";

import { fakeApi } from "../../test/fake-api";
import { buildRunUsage, buildUsage } from "../../test/fixtures/core";
import { advanceTime, getCurrentHref, renderScreen } from "../../test/render";
import { trackRun } from "./runs";
import { useUsageStore } from "./usage-store";

test("a run that is refused at the limit refreshes usage", async () => {
  await renderScreen(<View />);
  fakeApi.onGet("/usage").reply(200, buildUsage({ scenario: buildRunUsage(0) }));
  const error = new ApiError("limit_reached", "No runs left.", 429);

  await expect(trackRun(Promise.reject(error))).rejects.toBe(error);
  await advanceTime(0);

  expect(useUsageStore.getState().usage?.scenario.remaining).toBe(0);
});

test("a run that requires Elite opens the Paywall", async () => {
  await renderScreen(<View />);
  const error = new ApiError("elite_required", "Elite only.", 403);

  await act(() => Promise.allSettled([trackRun(Promise.reject(error))]));

  expect(getCurrentHref()).toBe("/paywall?reason=filters");
});
