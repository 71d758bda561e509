export { RateScreen as default } from "../../src/screens/settings/RateScreen";
