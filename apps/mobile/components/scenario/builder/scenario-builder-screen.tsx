import type { Catalog } from "@signal-caller/api-client/schema";
import { Notice, TextLink } from "@signal-caller/ui";

import { getErrorMessage } from "../../../lib/api/error-message";
import {
  clearScenarioDraft,
  useHasScenarioDraft,
  useScenarioDraftRevision,
} from "../../../lib/scenario/draft-store";
import { useScenarioForm } from "../../../lib/scenario/use-scenario-form";
import { useScenarioRun } from "../../../lib/scenario/use-scenario-run";
import { CatalogBoundary } from "../../drafts/catalog-boundary";
import { AppScreen } from "../../shell/app-screen";
import { RunButton } from "../../shell/run-button";
import { BuilderFields } from "./builder-fields";
import { DraftHint } from "./draft-hint";
import { GameCountPreview } from "./game-count-preview";
import { UnopenedResultCard } from "./unopened-result-card";

const TITLE = "New Scenario";

function ScenarioBuilder({ catalog }: { catalog: Catalog }) {
  const scenarioForm = useScenarioForm(catalog);
  const { form, draft, spec } = scenarioForm;
  const { startRun, isRunning, retryableError } = useScenarioRun(spec);
  const hasDraft = useHasScenarioDraft();

  const footer = (
    <>
      <DraftHint catalog={catalog} {...scenarioForm} />
      {retryableError && <Notice variant="error" message={getErrorMessage(retryableError)} />}
      {spec && !retryableError && <GameCountPreview key={spec.mode} spec={spec} />}
      <RunButton
        kind="scenario"
        label={retryableError ? "Try again" : undefined}
        isRetry={retryableError !== null}
        isRunning={isRunning}
        disabled={!spec}
        onPress={() => void form.handleSubmit(startRun)()}
      />
    </>
  );

  return (
    <AppScreen
      title={TITLE}
      navigation="back"
      headerRight={
        hasDraft && <TextLink label="Clear" isDisabled={isRunning} onPress={clearScenarioDraft} />
      }
      footer={footer}
    >
      <UnopenedResultCard />
      <BuilderFields catalog={catalog} form={form} draft={draft} />
    </AppScreen>
  );
}

export function ScenarioBuilderScreen() {
  const draftRevision = useScenarioDraftRevision();
  return (
    <CatalogBoundary title={TITLE}>
      {(catalog) => <ScenarioBuilder key={draftRevision} catalog={catalog} />}
    </CatalogBoundary>
  );
}
