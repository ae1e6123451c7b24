import { z } from "zod/mini";

import { i18n } from "@/lib/i18n";
import { countCodePoints } from "@/lib/text/count-code-points";

export const MIN_PASSWORD_LENGTH = 8;
export const CODE_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_NAME_LENGTH = 80;

// The server has the full rule. This one catches a typo before a request is sent.
const email = z
  .string()
  .check(z.trim(), z.regex(/^\S+@\S+\.\S+$/, i18n.t("accounts:validation.email")));

const maxPasswordLength = z.refine<string>(
  (value) => countCodePoints(value) <= MAX_PASSWORD_LENGTH,
  i18n.t("accounts:validation.tooLong", { limit: MAX_PASSWORD_LENGTH }),
);

const newPassword = z.string().check(
  z.refine(
    (value) => countCodePoints(value) >= MIN_PASSWORD_LENGTH,
    i18n.t("accounts:validation.passwordTooShort", { limit: MIN_PASSWORD_LENGTH }),
  ),
  maxPasswordLength,
);

const displayName = z.string().check(
  z.trim(),
  z.minLength(1, i18n.t("accounts:validation.name")),
  z.refine(
    (value) => countCodePoints(value) <= MAX_NAME_LENGTH,
    i18n.t("accounts:validation.tooLong", { limit: MAX_NAME_LENGTH }),
  ),
);

const password = z
  .string()
  .check(z.minLength(1, i18n.t("accounts:validation.password")), maxPasswordLength);

// A pasted code can come with spaces or dashes.
const code = z.string().check(
  z.overwrite((value: string) => value.replace(/\D/g, "")),
  z.length(CODE_LENGTH, i18n.t("accounts:validation.code", { length: CODE_LENGTH })),
);

export const signInSchema = z.object({ email, password });
export const createAccountSchema = z.object({ displayName, email, password: newPassword });
export const forgotPasswordSchema = z.object({ email });
export const resetPasswordSchema = z.object({ code, newPassword });
export const verifyEmailSchema = z.object({ code });
export const editNameSchema = z.object({ displayName });
export const changePasswordSchema = z.object({ currentPassword: password, newPassword });
export const deleteAccountSchema = z.object({ password });
export const certificateNameSchema = z.object({ nameOnCert: displayName });
