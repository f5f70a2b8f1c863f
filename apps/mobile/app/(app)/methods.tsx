export { MethodsScreen as default } from "../../components/methods/methods-screen";
