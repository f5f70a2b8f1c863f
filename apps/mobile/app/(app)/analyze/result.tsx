export { AnalysisResultScreen as default } from "../../../components/analyze/analysis-result-screen";
