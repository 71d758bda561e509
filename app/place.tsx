export { PlaceEditorScreen as default } from "../src/screens/placeEditor/PlaceEditorScreen";
