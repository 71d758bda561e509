export { DayScreen as default } from "../src/screens/today/DayScreen";
