import { useEffect, useRef, useState } from "react";
import { Keyboard, type TextInput, type TextInputProps } from "react-native";

export interface TextSpan {
  start: number;
  end: number;
}

export type CodeEditorState = ReturnType<typeof useCodeEditor>;

/** The caret of a `CodeEditor`, for controls outside it such as the symbol keys. */
export function useCodeEditor(text: string, onChange: (text: string) => void) {
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextSpan>({ start: text.length, end: text.length });
  // A selection that stays controlled makes the caret jump on Android, so it is set only once.
  const [requestedSelection, setRequestedSelection] = useState<TextSpan>();
  const [isEditing, setIsEditing] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidHide", () => setIsEditing(false)),
      // Android's back button hides the keyboard without a blur, so the next tap fires no `onFocus`.
      Keyboard.addListener("keyboardDidShow", () =>
        setIsEditing(inputRef.current?.isFocused() ?? false),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  function selectSpan(span: TextSpan): void {
    inputRef.current?.focus();
    selectionRef.current = span;
    setRequestedSelection(span);
  }

  function insertText(insertion: string): void {
    const { start, end } = selectionRef.current;
    const caret = Math.min(start, text.length) + insertion.length;
    onChange(text.slice(0, start) + insertion + text.slice(end));
    selectSpan({ start: caret, end: caret });
  }

  function stopEditing(): void {
    setIsEditing(false);
    Keyboard.dismiss();
  }

  const inputProps = {
    ref: inputRef,
    value: text,
    selection: requestedSelection,
    onFocus: () => setIsEditing(true),
    onChangeText(nextText) {
      setRequestedSelection(undefined);
      onChange(nextText);
    },
    onSelectionChange(event) {
      selectionRef.current = event.nativeEvent.selection;
      setRequestedSelection(undefined);
    },
  } satisfies TextInputProps & { ref: unknown };

  return { inputProps, isEditing, insertText, selectSpan, stopEditing };
}
