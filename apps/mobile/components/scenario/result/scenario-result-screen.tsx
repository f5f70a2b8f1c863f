import { Button, PencilIcon, playResultHaptic } from "@signal-caller/ui";
import { Redirect, router } from "expo-router";
import { useEffect } from "react";

import { loadScenarioDraft } from "../../../lib/scenario/draft-store";
import { useLatestScenarioRun } from "../../../lib/scenario/result-store";
import { SavableResult } from "../../saved/savable-result";

export function ScenarioResultScreen() {
  const run = useLatestScenarioRun();

  useEffect(() => {
    if (run) playResultHaptic();
  }, [run]);

  if (!run) return <Redirect href="/scenario/new" />;
  const { spec, result } = run;

  function editScenario() {
    loadScenarioDraft({ spec, player: result.player, teammate: result.teammate });
    router.dismissTo("/scenario/new");
  }

  const editButton = (
    <Button
      fill
      variant="secondary"
      icon={PencilIcon}
      label="Edit and rerun"
      onPress={editScenario}
    />
  );
  return <SavableResult content={{ type: "scenario", spec, result }} editButton={editButton} />;
}
