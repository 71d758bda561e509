import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { createApp } from "./src/createApp";
import { iosAdapters } from "./src/platform/ios/iosAdapters";
import { defineBackgroundTasks } from "./src/services/defineBackgroundTasks";

// LaunchGate hides the splash screen once the log has been read.
void preventAutoHideAsync();

const { App, services } = createApp(iosAdapters);

defineBackgroundTasks(services);
registerRootComponent(App);
