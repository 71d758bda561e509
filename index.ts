import { registerRootComponent } from "expo";

import { createApp } from "./src/createApp";
import { iosAdapters } from "./src/platform/ios/iosAdapters";

const { App } = createApp(iosAdapters);

registerRootComponent(App);
