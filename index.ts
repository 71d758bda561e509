import { registerRootComponent } from "expo";

import { createApp } from "./src/createApp";
import { iosAdapters } from "./src/platform/ios/iosAdapters";
import { defineBackgroundTasks } from "./src/services/defineBackgroundTasks";

const { App, services } = createApp(iosAdapters);

defineBackgroundTasks(services);
registerRootComponent(App);
