import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "@/locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const i18n = createInstance({
  lng: "en",
  resources: { en },
  defaultNS: "common",
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show its entities.
  interpolation: { escapeValue: false },
});

void i18n.use(initReactI18next).init();
