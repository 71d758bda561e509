import { transformFileSync } from "@babel/core";
import { build } from "esbuild";
import path from "node:path";
import vm from "node:vm";

import { themeColors } from "../theme/colors";

const RUNTIME_DIRECTORY = path.join(
  path.dirname(require.resolve("expo-widgets/package.json")),
  "bundle",
);
/** The node types that WidgetsDynamicView.swift draws. It draws nothing for any other. */
const SUPPORTED_TYPES = ["HStackView", "VStackView", "TextView", "ImageView", "SpacerView"];
const VALUES = { businessMiles: "11.4", totalMiles: "15.9", stopCount: 4, unresolvedLegCount: 0 };
const PROPS = { values: VALUES, themeColors, url: "mileageledger:///" };

const STUB_NAMES = {
  expo: "expo",
  "expo-modules-core": "expo-modules-core",
  react: "react",
  "react/jsx-runtime": "jsx-runtime",
  "react-native": "react-native",
};

/** Substitutes the same stubs and empty modules as expo-widgets' Metro config, as CommonJS. */
const stubPlugin = {
  name: "stubs",
  setup(builder) {
    builder.onResolve({ filter: /^(expo|react)/ }, (module) => ({
      path: module.path,
      namespace: "stub",
    }));
    builder.onLoad({ filter: /./, namespace: "stub" }, (module) => {
      const stubName = STUB_NAMES[module.path];
      return {
        contents: `module.exports = ${stubName ? `require("./${stubName}-stub")` : "{}"}`,
        resolveDir: RUNTIME_DIRECTORY,
      };
    });
  },
};

/** Bundles the runtime that the widget extension evaluates. Metro needs over 10 s for the same. */
async function buildRuntime() {
  const { outputFiles } = await build({
    entryPoints: [path.join(RUNTIME_DIRECTORY, "index.ts")],
    bundle: true,
    write: false,
    jsx: "automatic",
    tsconfigRaw: {},
    logLevel: "error",
    define: { __DEV__: "false" },
    plugins: [stubPlugin],
  });
  return outputFiles[0].text;
}

/** Returns the source text that the app's Babel config makes of the layout for an iOS release. */
function compileLayout() {
  const { code } = transformFileSync(path.join(__dirname, "TodayWidget.tsx"), {
    envName: "production",
    caller: { name: "metro", bundler: "metro", platform: "ios", engine: "hermes", isDev: false },
  });
  const exports = {};
  vm.runInNewContext(code, { exports, require: () => ({}) });
  return exports.TodayWidget;
}

const runtime = vm.createContext({});

beforeAll(async () => {
  vm.runInContext(
    `${await buildRuntime()};globalThis.__expoWidgetLayout = (${compileLayout()})`,
    runtime,
  );
}, 60_000);

function flattenNodes(node) {
  const children = [node.props.children ?? []].flat().filter(Boolean);
  return [node, ...children.flatMap(flattenNodes)];
}

function renderWidget(props, environment = {}) {
  return flattenNodes(
    runtime.__expoWidgetRender(props, {
      widgetFamily: "systemSmall",
      colorScheme: "light",
      ...environment,
    }),
  );
}

const getText = (nodes) => nodes.flatMap(({ props }) => props.text ?? []).join(" ");
const findModifier = (node, type) => node.props.modifiers.find(({ $type }) => $type === type);

test.each([
  ["systemSmall", "TODAY 11.4 business miles 15.9 total 4 stops"],
  ["systemMedium", "TODAY 11.4 business miles TOTAL 15.9 mi STOPS 4 logged"],
])("%s shows business miles, total miles and the stop count", (widgetFamily, expectedText) => {
  const nodes = renderWidget(PROPS, { widgetFamily });

  expect(getText(nodes)).toBe(expectedText);
  expect(SUPPORTED_TYPES).toEqual(expect.arrayContaining(nodes.map(({ type }) => type)));
});

test.each(["light", "dark"])("uses the app's %s colors", (colorScheme) => {
  const nodes = renderWidget(PROPS, { colorScheme });
  const businessMiles = nodes.find(({ props }) => props.text === "11.4");

  expect(findModifier(nodes[0], "containerBackground").style.color).toBe(
    themeColors[colorScheme].canvas,
  );
  expect(findModifier(businessMiles, "foregroundStyle").style.color).toBe(
    themeColors[colorScheme].accent,
  );
});

test("renders the placeholder, which has no props", () => {
  expect(getText(renderWidget({}))).toBe("TODAY 0.0 business miles 0.0 total 0 stops");
});

test("states how many legs the miles omit", () => {
  const nodes = renderWidget({ ...PROPS, values: { ...VALUES, unresolvedLegCount: 1 } });

  expect(getText(nodes)).toContain("1 leg not counted");
});

test("links to Today", () => {
  expect(findModifier(renderWidget(PROPS)[0], "widgetURL").url).toBe("mileageledger:///");
});

test("reads as one sentence in VoiceOver", () => {
  expect(findModifier(renderWidget(PROPS)[0], "accessibilityLabel").label).toBe(
    "Today: 11.4 business miles, 15.9 total miles, 4 stops.",
  );
});
