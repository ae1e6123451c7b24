import type { TFunction } from "i18next";

import type { Tier } from "@/lib/billing/billing";
import { listLessons } from "@/lib/courses/course-progress";
import type { Catalog } from "@/lib/content/types";

/** Returns the lines of each tier's card. A paid feature adds its line here when it ships. */
export function listBenefits(t: TFunction<"paywall">, catalog: Catalog): Record<Tier, string[]> {
  const lessons = catalog.courses.flatMap(listLessons);
  const taskCount = lessons.reduce((sum, lesson) => sum + lesson.taskCount, 0);
  return {
    plus: [
      t("benefits.allCourses", { count: catalog.courses.length }),
      t("benefits.allLessons", { lessonCount: lessons.length, taskCount }),
      t("benefits.review"),
      t("benefits.offline"),
    ],
    pro: [t("benefits.everythingInPlus")],
  };
}
