export { TaxYearScreen as default } from "../src/screens/taxYear/TaxYearScreen";
