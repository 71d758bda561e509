export { LegRouteScreen as default } from "../src/screens/legRoute/LegRouteScreen";
