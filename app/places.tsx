export { PlacesScreen as default } from "../src/screens/places/PlacesScreen";
