import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter, type TextInput } from "react-native";

import { useCodeEditor } from "@/hooks/use-code-editor";

test.each([true, false])(
  "isEditing is %s when the keyboard reopens with that focus",
  (isFocused) => {
    const { result } = renderHook(() => useCodeEditor("", jest.fn()));
    result.current.inputProps.ref.current = { isFocused: () => isFocused } as TextInput;
    act(() => result.current.inputProps.onFocus());

    act(() => DeviceEventEmitter.emit("keyboardDidHide", {}));
    act(() => DeviceEventEmitter.emit("keyboardDidShow", {}));

    expect(result.current.isEditing).toBe(isFocused);
  },
);
