export { VehiclesScreen as default } from "../src/screens/vehicles/VehiclesScreen";
