import type { TextInputProps } from "react-native";

/** Password managers pair a password with the field marked `username`, not `emailAddress`. */
export const EMAIL_INPUT_PROPS: TextInputProps = {
  autoCapitalize: "none",
  autoComplete: "email",
  autoCorrect: false,
  inputMode: "email",
  textContentType: "username",
};
