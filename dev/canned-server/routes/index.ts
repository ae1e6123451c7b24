import type { Route } from "@/dev/canned-server/route";
import { ACCOUNT_SETTINGS_ROUTES } from "@/dev/canned-server/routes/account-settings";
import { ACCOUNT_ROUTES } from "@/dev/canned-server/routes/accounts";
import { BILLING_ROUTES } from "@/dev/canned-server/routes/billing";
import { CERTIFICATE_ROUTES } from "@/dev/canned-server/routes/certificates";
import { CAREER_ROUTES } from "@/dev/canned-server/routes/career";
import { CONTENT_ROUTES } from "@/dev/canned-server/routes/content";
import { EXAM_ROUTES } from "@/dev/canned-server/routes/exams";
import { GAME_ROUTES } from "@/dev/canned-server/routes/games";
import { HELPER_ROUTES } from "@/dev/canned-server/routes/helper";
import { LANGUAGE_MODEL_ROUTES } from "@/dev/canned-server/routes/language-model";
import { SPEECH_ROUTES } from "@/dev/canned-server/routes/speech";
import { PRACTICE_ROUTES } from "@/dev/canned-server/routes/practice";
import { SANDBOX_ROUTES } from "@/dev/canned-server/routes/sandbox";
import { SYNC_ROUTES } from "@/dev/canned-server/routes/sync";

export const ROUTES: Route[] = [
  ...ACCOUNT_ROUTES,
  ...ACCOUNT_SETTINGS_ROUTES,
  ...BILLING_ROUTES,
  ...CERTIFICATE_ROUTES,
  ...CAREER_ROUTES,
  ...CONTENT_ROUTES,
  ...EXAM_ROUTES,
  ...GAME_ROUTES,
  ...HELPER_ROUTES,
  ...LANGUAGE_MODEL_ROUTES,
  ...SPEECH_ROUTES,
  ...PRACTICE_ROUTES,
  ...SANDBOX_ROUTES,
  ...SYNC_ROUTES,
];
