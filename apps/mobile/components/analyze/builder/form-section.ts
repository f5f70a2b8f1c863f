import type { AnalysisSpec, Catalog } from "@signal-caller/api-client/schema";

import type { AnalysisDraft } from "../../../lib/analyze/draft";
import type { DraftForm } from "../../../lib/drafts/use-draft-form";

export interface FormSectionProps extends DraftForm<AnalysisDraft, AnalysisSpec> {
  catalog: Catalog;
}
