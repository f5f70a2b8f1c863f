export { SavedItemScreen as default } from "../../../components/saved/saved-item-screen";
