import { ApiError } from "@/lib/api/api-error";
import { i18n } from "@/lib/i18n";
import { StorageError } from "@/lib/storage/storage-error";
import errorMessages from "@/locales/en/errors.json";

function isKnownCode(code: string): code is keyof typeof errorMessages {
  return Object.hasOwn(errorMessages, code);
}

/** Returns the learner's message for a failed API call or storage write. */
export function describeError(error: unknown): string {
  const code = error instanceof ApiError || error instanceof StorageError ? error.code : "unknown";
  return i18n.t(isKnownCode(code) ? code : "unknown", { ns: "errors" });
}
