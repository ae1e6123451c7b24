import "@/lib/i18n";

import { configure } from "@testing-library/react-native";

// The default of 1 s would make a screen test depend on the machine's speed.
configure({ asyncUtilTimeout: 15_000 });

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-community/datetimepicker", () => () => null);
