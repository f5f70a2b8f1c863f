import type { AnalysisSpec, Catalog } from "@signal-caller/api-client/schema";
import { TextLink } from "@signal-caller/ui";
import { router, useNavigation } from "expo-router";
import { useMemo } from "react";
import { Keyboard } from "react-native";

import { createEmptyDraft, getSubjectPlayer } from "../../../lib/analyze/draft";
import { createDraftSchema } from "../../../lib/analyze/draft-schema";
import { analysisDraftStore } from "../../../lib/analyze/draft-store";
import { requestAnalysis } from "../../../lib/analyze/request-store";
import { useDraftForm } from "../../../lib/drafts/use-draft-form";
import { useIsElite } from "../../../lib/session/session-store";
import { CatalogBoundary } from "../../drafts/catalog-boundary";
import { FooterHint } from "../../drafts/footer-hint";
import { AppScreen } from "../../shell/app-screen";
import { RunButton } from "../../shell/run-button";
import { BuilderFields } from "./builder-fields";

const TITLE = "New Analysis";

const { getDraft, saveDraft, replaceDraft, useHasDraft, useRevision } = analysisDraftStore;

function AnalysisBuilder({ catalog }: { catalog: Catalog }) {
  const navigation = useNavigation();
  const isElite = useIsElite();
  const hasDraft = useHasDraft();
  const schema = useMemo(() => createDraftSchema(catalog, isElite), [catalog, isElite]);
  const draftForm = useDraftForm(schema, getDraft() ?? createEmptyDraft(catalog), saveDraft);
  const { form, draft, issues } = draftForm;
  const [issue] = issues;

  function startRun(spec: AnalysisSpec) {
    // The second tap of a double tap arrives during the transition to the result.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    requestAnalysis(catalog, spec, getSubjectPlayer(draft.subject));
    router.navigate("/analyze/result");
  }

  const footer = (
    <>
      {issue && (
        <FooterHint message={issue.message} tone={issue.code === "custom" ? "warning" : "muted"} />
      )}
      <RunButton
        kind="analyze"
        disabled={issue !== undefined}
        onPress={() => void form.handleSubmit(startRun)()}
      />
    </>
  );

  return (
    <AppScreen
      title={TITLE}
      navigation="back"
      headerRight={hasDraft && <TextLink label="Clear" onPress={() => replaceDraft(null)} />}
      footer={footer}
    >
      <BuilderFields catalog={catalog} {...draftForm} />
    </AppScreen>
  );
}

export function AnalysisBuilderScreen() {
  const draftRevision = useRevision();
  return (
    <CatalogBoundary title={TITLE}>
      {(catalog) => <AnalysisBuilder key={draftRevision} catalog={catalog} />}
    </CatalogBoundary>
  );
}
