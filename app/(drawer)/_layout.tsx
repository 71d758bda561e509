export { DrawerLayout as default } from "../../src/screens/shell/DrawerLayout";
