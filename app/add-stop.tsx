export { AddStopScreen as default } from "../src/screens/addStop/AddStopScreen";
