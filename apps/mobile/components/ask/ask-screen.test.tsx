import type { ParseReply } from "@signal-caller/api-client/schema";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getScenarioDraft } from "../../lib/scenario/draft-store";
import { buildErrorBody, fakeApi } from "../../test/fake-api";
import { buildPlayer } from "../../test/fixtures/core";
import { pressControl } from "../../test/press";
import { advanceTime, getCurrentHref, renderScreen } from "../../test/render";
import { AskScreen } from "./ask-screen";

const PLAYER = buildPlayer({ id: "kyren", name: "Kyren Williams" });
const NAMESAKE = buildPlayer({ id: "caleb", name: "Caleb Williams" });
const QUESTION = "Does Kyren Williams score more in domes?";
const SUPPORTED_REPLY: ParseReply = {
  supported: true,
  player: PLAYER,
  spec: {
    playerId: PLAYER.id,
    stat: "fpPpr",
    mode: "split",
    splitField: "roof",
    splitValue: "dome",
    seasons: [2024, 2026],
    filters: { items: [] },
  },
};
const DECLINED_REPLY: ParseReply = {
  supported: false,
  title: "We don’t cover betting",
  reason: "Betting odds are not in the dataset.",
};
const DECLINE_MESSAGE = "Betting odds are not in the dataset. No run was used.";
const REPLY_DELAY_MS = 5000;

async function typeQuestion(question: string) {
  await fireEvent.changeText(screen.getByLabelText("Your question"), question);
}

async function submitQuestion(question = QUESTION) {
  await renderScreen(<AskScreen />);
  await typeQuestion(question);
  await pressControl("button", "Build my Scenario");
}

function getRequestBodies() {
  return fakeApi.history.post.map((request) => JSON.parse(request.data));
}

async function waitForBuilder() {
  await waitFor(() => expect(getCurrentHref()).toBe("/scenario/new"));
}

function delaySupportedReply() {
  fakeApi
    .onPost("/ask")
    .reply(
      () => new Promise((resolve) => setTimeout(resolve, REPLY_DELAY_MS, [200, SUPPORTED_REPLY])),
    );
}

test("the counter follows the typed text", async () => {
  await renderScreen(<AskScreen />);

  await typeQuestion("Who wins Sunday?");

  expect(screen.getByText("16/300")).toBeOnTheScreen();
});

test.each([
  ["blank", "  ", "Type a question, or pick one below."],
  ["301-character", "x".repeat(301), "Keep it to 300 characters."],
])("a %s question shows an error and sends nothing", async (_, question, message) => {
  await submitQuestion(question);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getRequestBodies()).toEqual([]);
});

test("a supported question opens the builder with its draft", async () => {
  fakeApi.onPost("/ask").reply(200, SUPPORTED_REPLY);

  await submitQuestion(` ${QUESTION} `);

  await waitForBuilder();
  expect(getScenarioDraft()).toMatchObject({ player: PLAYER, mode: "split", question: QUESTION });
});

test("a declined question shows its reason until it is edited", async () => {
  fakeApi.onPost("/ask").reply(200, DECLINED_REPLY);
  await submitQuestion();
  expect(await screen.findByText(DECLINE_MESSAGE)).toBeOnTheScreen();

  await typeQuestion("Kyren at home");

  await waitFor(() => expect(screen.queryByText(DECLINE_MESSAGE)).not.toBeOnTheScreen());
});

test("a suggestion replaces the declined question", async () => {
  fakeApi.onPost("/ask").replyOnce(200, { ...DECLINED_REPLY, suggestions: [QUESTION] });
  fakeApi.onPost("/ask").replyOnce(200, SUPPORTED_REPLY);
  await submitQuestion("Kyren when favored");

  await pressControl("button", QUESTION);

  await waitForBuilder();
  expect(getRequestBodies()[1]).toEqual({ question: QUESTION });
});

test("each chosen player is sent back with the question", async () => {
  const choiceReply = { ...DECLINED_REPLY, title: "Which player do you mean?" };
  fakeApi.onPost("/ask").replyOnce(200, { ...choiceReply, candidates: [PLAYER] });
  fakeApi.onPost("/ask").replyOnce(200, { ...choiceReply, candidates: [NAMESAKE] });
  fakeApi.onPost("/ask").replyOnce(200, SUPPORTED_REPLY);
  await submitQuestion("Williams without Williams");

  await pressControl("button", /^Kyren Williams/);
  await pressControl("button", /^Caleb Williams/);

  await waitForBuilder();
  expect(getRequestBodies()[2]).toEqual({
    question: "Williams without Williams",
    playerIds: ["kyren", "caleb"],
  });
});

test("an example is submitted with one tap", async () => {
  fakeApi.onGet("/ask/examples").reply(200, [{ question: QUESTION, player: PLAYER }]);
  fakeApi.onPost("/ask").reply(200, SUPPORTED_REPLY);
  await renderScreen(<AskScreen />);

  await pressControl("button", QUESTION);

  await waitForBuilder();
  expect(getRequestBodies()).toEqual([{ question: QUESTION }]);
});

test("a question in the route is submitted once", async () => {
  fakeApi.onPost("/ask").reply(200, SUPPORTED_REPLY);

  await renderScreen(<AskScreen />, { params: { question: QUESTION } });

  await waitForBuilder();
  expect(getRequestBodies()).toEqual([{ question: QUESTION }]);
});

test("the button is busy while the question is parsed", async () => {
  delaySupportedReply();

  await submitQuestion();

  expect(
    await screen.findByRole("button", { name: "Build my Scenario", busy: true }),
  ).toBeOnTheScreen();
});

test("a reply that arrives after an edit opens nothing", async () => {
  delaySupportedReply();
  await submitQuestion();

  await typeQuestion("Kyren at home");
  await advanceTime(REPLY_DELAY_MS);

  expect(getRequestBodies()).toHaveLength(1);
  expect(getCurrentHref()).toBe("/screen");
});

test("a failed request keeps the question for another try", async () => {
  fakeApi.onPost("/ask").replyOnce(500, buildErrorBody("internal_error"));
  fakeApi.onPost("/ask").replyOnce(200, SUPPORTED_REPLY);
  await submitQuestion();
  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();

  await pressControl("button", "Try again");

  await waitForBuilder();
  expect(getRequestBodies()[1]).toEqual({ question: QUESTION });
});

test("offline, Ask is disabled and keeps the question", async () => {
  await renderScreen(<AskScreen />, { isOnline: false, params: { question: QUESTION } });

  expect(screen.getByRole("button", { name: "Build my Scenario" })).toBeDisabled();
  expect(screen.getByLabelText("Your question")).toHaveDisplayValue(QUESTION);
  expect(getRequestBodies()).toEqual([]);
});
