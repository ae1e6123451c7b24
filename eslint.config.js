const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

/** A layer may import only the layers after it. */
const LAYERS = ["app", "components", "hooks", "lib"];
const DEVELOPMENT_DIRECTORIES = ["dev", "scripts", "tests"];
const RELEASE_PATHS = [...LAYERS, "constants", "locales", "widgets", "index.ts"];
const RELEASE_FILES = RELEASE_PATHS.map((path) =>
  path.endsWith(".ts") ? path : `${path}/**/*.{ts,tsx}`,
);

const MISSING_IN_HERMES = "Hermes does not implement it.";
const BROWSER_ONLY = "It does not exist on a phone. Browser-only code belongs in dev/.";

const HERMES_PROPERTIES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "globalThis", property: "crypto" },
  ...["DisplayNames", "ListFormat", "PluralRules", "RelativeTimeFormat", "Segmenter"].map(
    (property) => ({ object: "Intl", property }),
  ),
];
const HERMES_GLOBALS = ["crypto", "Iterator"];
const BROWSER_GLOBALS = [
  "alert",
  "confirm",
  "document",
  "DOMParser",
  "history",
  "indexedDB",
  "localStorage",
  "location",
  "matchMedia",
  "navigator",
  "prompt",
  "sessionStorage",
  "window",
];
const WEB_PLATFORM_SELECTORS = [
  'BinaryExpression[left.object.name="Platform"][left.property.name="OS"][right.value="web"]',
  'SwitchStatement[discriminant.object.name="Platform"] > SwitchCase[test.value="web"]',
  'CallExpression[callee.object.name="Platform"] > ObjectExpression > Property[key.name="web"]',
];

module.exports = defineConfig([
  globalIgnores([
    "**/.expo/",
    "**/dist/",
    "android/",
    "coverage/",
    "ios/",
    "playwright-report/",
    "server/.venv/",
    "test-results/",
    "**/*.generated.ts",
  ]),
  expoConfig,
  {
    rules: {
      "no-empty": "error",
      // These rules parse every imported package, and tsc reports the same errors.
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "import/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [
            ...LAYERS.slice(1).map((layer, index) => ({
              target: layer,
              from: LAYERS.slice(0, index + 1),
              message: `Imports go one way: ${LAYERS.join(" > ")}.`,
            })),
            {
              target: RELEASE_PATHS,
              from: DEVELOPMENT_DIRECTORIES,
              message: "Release code must not import development code.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.config.js", "plugins/*.js"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname },
    },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
      "@typescript-eslint/no-namespace": "error",
      "@typescript-eslint/only-throw-error": "error",
      "@typescript-eslint/return-await": ["error", "error-handling-correctness-only"],
    },
  },
  {
    files: RELEASE_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        ...HERMES_GLOBALS.map((name) => ({ name, message: MISSING_IN_HERMES })),
        ...BROWSER_GLOBALS.map((name) => ({ name, message: BROWSER_ONLY })),
      ],
      "no-restricted-properties": [
        "error",
        ...HERMES_PROPERTIES.map((entry) => ({ ...entry, message: MISSING_IN_HERMES })),
        ...BROWSER_GLOBALS.map((property) => ({
          object: "globalThis",
          property,
          message: BROWSER_ONLY,
        })),
      ],
      "no-restricted-syntax": [
        "error",
        ...WEB_PLATFORM_SELECTORS.map((selector) => ({
          selector,
          message: "Browser-only code belongs in dev/. Pass it in as a service.",
        })),
      ],
    },
  },
  {
    // These files run in Node, where `process.env` is not inlined.
    files: ["scripts/**", "tests/e2e/**"],
    rules: { "expo/no-dynamic-env-var": "off" },
  },
  {
    // Playwright fixtures call a function named `use` and must destructure their first parameter.
    files: ["benchmarks/app/**", "tests/e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
]);
