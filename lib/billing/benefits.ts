import type { TFunction } from "i18next";

import type { Tier } from "@/lib/billing/billing";
import { listLessons } from "@/lib/courses/course-progress";
import type { Catalog } from "@/lib/content/types";
import { HELPER_LIMITS } from "@/lib/plans/helper-limits";

/** Returns the lines of each tier's card. A paid feature adds its line here when it ships. */
export function listBenefits(
  t: TFunction<"paywall">,
  catalog: Catalog,
  hasChatModel: boolean,
): Record<Tier, string[]> {
  const lessons = catalog.courses.flatMap(listLessons);
  const taskCount = lessons.reduce((sum, lesson) => sum + lesson.taskCount, 0);
  const helperKey = hasChatModel ? "benefits.modelHelper" : "benefits.courseHelper";
  return {
    plus: [
      t("benefits.allCourses", { count: catalog.courses.length }),
      t("benefits.allLessons", { lessonCount: lessons.length, taskCount }),
      t("benefits.review"),
      t(helperKey, { limit: HELPER_LIMITS.plus }),
      t("benefits.sandboxes"),
      t("benefits.offline"),
    ],
    pro: [
      t("benefits.everythingInPlus"),
      t(hasChatModel ? "benefits.modelInterview" : "benefits.rubricInterview"),
      t(hasChatModel ? "benefits.modelResume" : "benefits.rubricResume"),
      t(helperKey, { limit: HELPER_LIMITS.pro }),
    ],
  };
}
