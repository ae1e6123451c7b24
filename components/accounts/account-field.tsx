import type { FieldPath, FieldPathByValue } from "react-hook-form";

import { FormField } from "@/components/ui/form-field";
import type { TextFieldProps } from "@/components/ui/text-field";
import type { AccountFormState, AccountFormValues } from "@/hooks/use-account-form";
import { CODE_LENGTH, MIN_PASSWORD_LENGTH } from "@/lib/accounts/form-schemas";
import { i18n } from "@/lib/i18n";

const t = i18n.getFixedT(null, "accounts", "fields");

const PROPS_BY_KIND = {
  name: { label: t("name"), autoCapitalize: "words", autoComplete: "name", autoCorrect: false },
  email: {
    label: t("email"),
    autoCapitalize: "none",
    autoComplete: "email",
    autoCorrect: false,
    inputMode: "email",
    // Password managers pair a password with the field marked `username`, not `emailAddress`.
    textContentType: "username",
  },
  currentPassword: {
    label: t("currentPassword"),
    secureTextEntry: true,
    autoComplete: "current-password",
  },
  newPassword: {
    label: t("newPassword"),
    hint: t("passwordHint", { limit: MIN_PASSWORD_LENGTH }),
    secureTextEntry: true,
    autoComplete: "new-password",
    passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
  },
  code: {
    label: t("code"),
    hint: t("codeHint", { length: CODE_LENGTH }),
    autoComplete: "one-time-code",
    inputMode: "numeric",
  },
} satisfies Record<string, TextFieldProps>;

interface AccountFieldProps<Values extends AccountFormValues> extends Partial<
  Pick<TextFieldProps, "label" | "hint" | "onSubmitEditing">
> {
  form: AccountFormState<Values>;
  name: FieldPathByValue<Values, string>;
  /** Selects the keyboard, the autofill, and the default label and hint. */
  kind: keyof typeof PROPS_BY_KIND;
  /** The field that the return key focuses. Without it, the key submits the form. */
  nextName?: FieldPath<Values>;
}

export function AccountField<Values extends AccountFormValues>({
  form,
  kind,
  nextName,
  ...props
}: AccountFieldProps<Values>) {
  return (
    <FormField
      {...PROPS_BY_KIND[kind]}
      control={form.control}
      returnKeyType={nextName ? "next" : "done"}
      submitBehavior="submit"
      // Above an open keyboard, the error's notice would cover the field on a small screen.
      onFocus={form.clearError}
      onSubmitEditing={nextName ? () => form.setFocus(nextName) : form.submitForm}
      {...props}
    />
  );
}
