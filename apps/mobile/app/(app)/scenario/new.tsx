export { ScenarioBuilderScreen as default } from "../../../components/scenario/builder/scenario-builder-screen";
