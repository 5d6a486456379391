const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// A directory may import only directories in later layers.
const layers = [
  ["app"],
  ["components"],
  ["hooks"],
  ["contexts"],
  ["store"],
  ["db", "services", "styles"],
  ["lib"],
];

function getSourcePaths(directories, ...excludedDirectories) {
  return directories
    .filter((directory) => !excludedDirectories.includes(directory))
    .map((directory) => `./src/${directory}`);
}

const importZones = [
  ...layers.slice(1).flatMap((layer, index) =>
    layer.map((directory) => ({
      target: `./src/${directory}`,
      from: getSourcePaths(layers.slice(0, index + 2).flat(), directory),
      message: `${directory} may import only lower layers.`,
    })),
  ),
  {
    target: getSourcePaths(layers.flat(), "store", "db"),
    from: "./src/db",
    message: "Only store may import db.",
  },
  {
    target: getSourcePaths(layers.flat(), "services"),
    from: "./modules",
    message: "Only services may import native modules.",
  },
  {
    target: "./src/store/**/*-slice.ts",
    from: "./src/store/root-reducer.ts",
    message:
      "A selector that needs RootState belongs in a *-selectors.ts file.",
  },
  {
    target: "./src/components/ui",
    from: ["./src/store", "./src/lib/types.ts"],
    message: "ui components may not use the store or a domain type.",
  },
  {
    target: ["./src", "./modules", "./index.tsx"],
    from: "./dev",
    message: "Release code may not import dev/.",
  },
];

const message = "Hermes does not implement this built-in.";
const missingStaticMembers = {
  Object: ["groupBy"],
  Map: ["groupBy"],
  Array: ["fromAsync"],
  Iterator: ["from"],
  Uint8Array: ["fromBase64", "fromHex"],
  Intl: ["Segmenter", "PluralRules", "RelativeTimeFormat", "ListFormat"],
};
const missingMethods = ["toSorted", "toBase64", "toHex", "formatToParts"];
const iteratorHelperCall =
  "CallExpression[callee.property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|take|drop|toArray)$/]" +
  "[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]" +
  ":not([callee.object.callee.object.name='Object'])";

const unfilteredControls = {
  "react-native": ["Button", "Pressable", "TouchableOpacity"],
  "react-native-paper": [
    "Button",
    "Chip",
    "FAB",
    "IconButton",
    "TouchableRipple",
  ],
};

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "ios", "android", "test-results"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["index.tsx", "{src,dev,modules}/**/*.{ts,tsx}"],
    ignores: ["src/__tests__/**"],
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-restricted-properties": [
        "error",
        ...missingMethods.map((property) => ({ property, message })),
        ...Object.entries(missingStaticMembers).flatMap(([object, members]) =>
          members.map((property) => ({ object, property, message })),
        ),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: iteratorHelperCall, message },
        { selector: "Literal[regex.flags=/v/]", message },
      ],
    },
  },
  {
    files: ["src/{app,components}/**"],
    ignores: ["src/components/ui/AppPressable.tsx"],
    rules: {
      "no-restricted-imports": [
        "error",
        ...Object.entries(unfilteredControls).map(([name, importNames]) => ({
          name,
          importNames,
          message: "Use AppPressable, which drops repeated taps.",
        })),
      ],
    },
  },
  {
    files: ["src/lib/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-*", "expo", "expo-*", "@expo/*"] },
      ],
    },
  },
]);
