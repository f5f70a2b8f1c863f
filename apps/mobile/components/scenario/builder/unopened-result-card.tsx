import { Avatar, Card, ListRow, Section } from "@signal-caller/ui";

import { openScenarioResult, useUnopenedScenarioRun } from "../../../lib/scenario/result-store";

/** Links to the result of a run that finished after the user left the builder. */
export function UnopenedResultCard() {
  const run = useUnopenedScenarioRun();
  if (!run) {
    return null;
  }
  const { player, title } = run.result;
  return (
    <Section label="Your result is ready">
      <Card variant="accent" paddingVertical={0}>
        <ListRow
          leading={<Avatar name={player.name} color={player.teamColor} />}
          title={title}
          subtitle="Opening it uses no run"
          onPress={() => openScenarioResult(run)}
        />
      </Card>
    </Section>
  );
}
