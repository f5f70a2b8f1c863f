export { AnalysisBuilderScreen as default } from "../../../components/analyze/builder/analysis-builder-screen";
