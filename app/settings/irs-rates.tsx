export { IrsRatesScreen as default } from "../../src/screens/settings/IrsRatesScreen";
