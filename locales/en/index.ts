import accounts from "@/locales/en/accounts.json";
import cards from "@/locales/en/cards.json";
import career from "@/locales/en/career.json";
import certificates from "@/locales/en/certificates.json";
import cheatSheets from "@/locales/en/cheat-sheets.json";
import common from "@/locales/en/common.json";
import course from "@/locales/en/course.json";
import drills from "@/locales/en/drills.json";
import errors from "@/locales/en/errors.json";
import exams from "@/locales/en/exams.json";
import games from "@/locales/en/games.json";
import helper from "@/locales/en/helper.json";
import home from "@/locales/en/home.json";
import languageModel from "@/locales/en/language-model.json";
import lesson from "@/locales/en/lesson.json";
import notes from "@/locales/en/notes.json";
import paywall from "@/locales/en/paywall.json";
import practice from "@/locales/en/practice.json";
import profile from "@/locales/en/profile.json";
import reminders from "@/locales/en/reminders.json";
import review from "@/locales/en/review.json";
import sandbox from "@/locales/en/sandbox.json";
import search from "@/locales/en/search.json";
import shop from "@/locales/en/shop.json";
import settings from "@/locales/en/settings.json";
import tasks from "@/locales/en/tasks.json";
import voice from "@/locales/en/voice.json";
import welcome from "@/locales/en/welcome.json";
import widgets from "@/locales/en/widgets.json";

/** One namespace per feature. */
export const en = {
  accounts,
  cards,
  career,
  certificates,
  cheatSheets,
  common,
  course,
  drills,
  errors,
  exams,
  games,
  helper,
  home,
  languageModel,
  lesson,
  notes,
  paywall,
  practice,
  profile,
  reminders,
  review,
  sandbox,
  search,
  shop,
  settings,
  tasks,
  voice,
  welcome,
  widgets,
};
