export { DaysScreen as default } from "../src/screens/days/DaysScreen";
