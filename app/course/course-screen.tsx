import { useTranslation } from "react-i18next";

import { CourseCertificate } from "@/components/certificates/course-certificate";
import { CatalogGate } from "@/components/course/catalog-gate";
import { CourseHeader } from "@/components/course/course-header";
import { ModuleSection } from "@/components/course/module-section";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { StatusView } from "@/components/ui/status-view";
import { useAllLessonProgress } from "@/hooks/use-progress";
import type { Course } from "@/lib/content/types";
import { listLessons, summarizeProgress } from "@/lib/courses/course-progress";
import type { ScreenProps } from "@/lib/navigation/routes";

function CourseOutline({ course }: { course: Course }) {
  const summary = summarizeProgress(listLessons(course), useAllLessonProgress());
  return (
    <>
      <CourseHeader course={course} summary={summary} />
      <CourseCertificate course={course} summary={summary} />
      {course.modules.map((module, index) => (
        <ModuleSection key={module.id} module={module} number={index + 1} />
      ))}
    </>
  );
}

export function CourseScreen({ navigation, route }: ScreenProps<"Course">) {
  const { t } = useTranslation(["course", "search"]);
  return (
    <Screen>
      <ScreenHeader
        trailing={
          <IconButton
            icon="search"
            label={t("search:title")}
            onPress={() => navigation.navigate("Search")}
          />
        }
      />
      <ScreenScroll className="pt-0">
        <CatalogGate>
          {({ courses }) => {
            const course = courses.find(({ id }) => id === route.params.courseId);
            if (course) return <CourseOutline course={course} />;
            return (
              <StatusView
                icon="book"
                title={t("missing.title")}
                message={t("missing.message")}
                action={{ label: t("missing.action"), onPress: () => navigation.goBack() }}
              />
            );
          }}
        </CatalogGate>
      </ScreenScroll>
    </Screen>
  );
}
