import { renderAsync } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { Sheet } from "@/components/ui/sheet";
import { UiProvider } from "@/components/ui/ui-provider";

// The real sheet's worklets enumerate React Native's exports, which loads native modules.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/mock"));

test("opening a sheet dismisses the keyboard of the screen behind it", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await renderAsync(
    <Sheet title="Examples" onClose={jest.fn()}>
      {null}
    </Sheet>,
    { wrapper: UiProvider },
  );

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
