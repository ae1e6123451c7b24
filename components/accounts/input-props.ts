import type { TextInputProps } from "react-native";

import type { TextFieldProps } from "@/components/ui/text-field";
import { CODE_LENGTH, MIN_PASSWORD_LENGTH } from "@/lib/accounts/form-schemas";
import { i18n } from "@/lib/i18n";

/** Password managers pair a password with the field marked `username`, not `emailAddress`. */
export const EMAIL_INPUT_PROPS: TextInputProps = {
  autoCapitalize: "none",
  autoComplete: "email",
  autoCorrect: false,
  inputMode: "email",
  textContentType: "username",
};

export const NAME_INPUT_PROPS: TextInputProps = {
  autoCapitalize: "words",
  autoComplete: "name",
  autoCorrect: false,
};

export const CURRENT_PASSWORD_INPUT_PROPS: TextInputProps = {
  secureTextEntry: true,
  autoComplete: "current-password",
};

export const NEW_PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoComplete: "new-password",
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
  hint: i18n.t("accounts:fields.passwordHint", { limit: MIN_PASSWORD_LENGTH }),
} satisfies Partial<TextFieldProps>;

export const CODE_INPUT_PROPS = {
  autoComplete: "one-time-code",
  inputMode: "numeric",
  hint: i18n.t("accounts:fields.codeHint", { length: CODE_LENGTH }),
} satisfies Partial<TextFieldProps>;
