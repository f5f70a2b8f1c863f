import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_QUESTION_LENGTH } from "@signal-caller/api-client/ask";
import { Button, MultilineField } from "@signal-caller/ui";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useController, useForm } from "react-hook-form";
import { Keyboard } from "react-native";

import { questionFormSchema } from "../../lib/ask/question-schema";
import { useAsk } from "../../lib/ask/use-ask";
import { useIsOnline } from "../../lib/network/network-store";
import { AppScreen } from "../shell/app-screen";
import { NextSteps } from "./next-steps";
import { ReplyNotice } from "./reply-notice";

/** A `question` route parameter is filled in and submitted at once. */
export function AskScreen() {
  const { question: routeQuestion } = useLocalSearchParams();
  const isOnline = useIsOnline();
  const ask = useAsk();
  const form = useForm({
    resolver: zodResolver(questionFormSchema),
    defaultValues: { question: "" },
    reValidateMode: "onSubmit",
  });
  const { field, fieldState } = useController({ control: form.control, name: "question" });

  function submitForm() {
    if (isOnline) {
      // The reply appears under the field, where the keyboard would cover it.
      Keyboard.dismiss();
      void form.handleSubmit(ask.sendRequest)();
    }
  }

  function submitQuestion(question: string) {
    field.onChange(question);
    submitForm();
  }

  function handleChangeText(text: string) {
    field.onChange(text);
    form.clearErrors();
    ask.clearReply();
  }

  const submitRouteQuestion = useEffectEvent(submitQuestion);
  useEffect(() => {
    if (typeof routeQuestion === "string") {
      submitRouteQuestion(routeQuestion);
    }
  }, [routeQuestion]);

  const footer = (
    <Button
      label={ask.error ? "Try again" : "Build my Scenario"}
      onPress={submitForm}
      isLoading={ask.isPending}
      isDisabled={!isOnline}
    />
  );

  return (
    <AppScreen title="Ask in plain English" navigation="back" footer={footer}>
      <MultilineField
        label="Your question"
        placeholder="What do you want to test?"
        value={field.value}
        maxLength={MAX_QUESTION_LENGTH}
        error={fieldState.error?.message}
        onChangeText={handleChangeText}
        onSubmitEditing={submitForm}
        submitBehavior="blurAndSubmit"
        enterKeyHint="go"
        // Autocorrection turns players' names into dictionary words.
        autoCorrect={false}
      />
      <ReplyNotice error={ask.error} decline={ask.decline} />
      <NextSteps
        decline={ask.decline}
        onChoosePlayer={ask.choosePlayer}
        onSelectQuestion={submitQuestion}
      />
    </AppScreen>
  );
}
