import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { fakeApi } from "../../test/fake-api";
import { buildPlayer } from "../../test/fixtures/core";
import { getCurrentHref, renderScreen } from "../../test/render";
import { ExampleQuestions } from "./example-questions";

function stubExamples(questions: string[]) {
  const examples = questions.map((question) => ({ question, player: buildPlayer() }));
  fakeApi.onGet("/ask/examples").reply(200, examples);
}

test("three examples are shown by default", async () => {
  stubExamples(["first", "second", "third", "fourth"]);

  await renderScreen(<ExampleQuestions />);

  expect(await screen.findAllByRole("button")).toHaveLength(3);
});

test("an example opens Ask with its question", async () => {
  stubExamples(["first"]);
  await renderScreen(<ExampleQuestions />);

  await userEvent.press(await screen.findByRole("button", { name: "first" }));

  expect(getCurrentHref()).toBe("/ask?question=first");
});

test("the section is hidden when the dataset gives no examples", async () => {
  stubExamples([]);

  await renderScreen(<ExampleQuestions />);

  await waitFor(() => expect(screen.queryByRole("heading")).not.toBeOnTheScreen());
});
