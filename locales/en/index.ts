import common from "@/locales/en/common.json";

/** One namespace per feature. */
export const en = {
  common,
};
