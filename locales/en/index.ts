import common from "@/locales/en/common.json";
import lesson from "@/locales/en/lesson.json";
import tasks from "@/locales/en/tasks.json";

/** One namespace per feature. */
export const en = {
  common,
  lesson,
  tasks,
};
