export { ScenarioResultScreen as default } from "../../../components/scenario/result/scenario-result-screen";
