import { playResultHaptic } from "@signal-caller/ui";
import { Redirect, router } from "expo-router";
import { useEffect } from "react";

import { replaceScenarioDraft } from "../../../lib/scenario/draft-store";
import { useOpenedScenarioRun } from "../../../lib/scenario/result-store";
import { EditButton } from "../../results/edit-button";
import { SavableResult } from "../../saved/savable-result";

export function ScenarioResultScreen() {
  const run = useOpenedScenarioRun();

  useEffect(() => {
    if (run) playResultHaptic();
  }, [run]);

  if (!run) return <Redirect href="/scenario/new" />;
  const { draft, spec, result } = run;

  function editScenario() {
    replaceScenarioDraft(draft);
    router.dismissTo("/scenario/new");
  }

  const editButton = <EditButton onPress={editScenario} />;
  return <SavableResult content={{ type: "scenario", spec, result }} editButton={editButton} />;
}
