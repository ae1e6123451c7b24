import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { cssInterop } from "nativewind";

import { TextField, type TextFieldProps } from "@/components/ui/text-field";

export const SheetInput = cssInterop(BottomSheetTextInput, { className: "style" });

/** A `TextField` that keeps its `Sheet` above the keyboard. */
export function SheetTextField(props: Omit<TextFieldProps, "ref">) {
  return <TextField {...props} InputComponent={SheetInput} />;
}
