import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { createApp } from "../src/createApp";
import { createDevAdapters } from "./createDevAdapters";

const { App } = createApp(createDevAdapters());

registerRootComponent(App);
