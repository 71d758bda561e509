export { TermsScreen as default } from "../../src/screens/settings/TermsScreen";
