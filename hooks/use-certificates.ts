import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useAccountScope } from "@/hooks/data-provider";
import { useCatalog } from "@/hooks/use-catalog";
import { useAllLessonProgress } from "@/hooks/use-progress";
import { useRecords } from "@/hooks/use-records";
import { useServices } from "@/hooks/use-services";
import { getResponseData, type ApiSchemas } from "@/lib/api/api-client";
import type { Course } from "@/lib/content/types";
import { getCourseOutcome, listLessons, summarizeProgress } from "@/lib/courses/course-progress";

export type Certificate = ApiSchemas["CertificateDetails"];

/** The issued certificates, by course ID. */
export function useCertificates(): Record<string, Certificate> {
  return useRecords("certificate");
}

/** The passed courses whose certificate has not been issued yet. */
export function useUnclaimedCourses(): Course[] {
  const result = useCatalog();
  const certificates = useCertificates();
  const progressByLessonId = useAllLessonProgress();
  if (result.status !== "ready") return [];
  return result.catalog.courses.filter((course) => {
    const summary = summarizeProgress(listLessons(course), progressByLessonId);
    return getCourseOutcome(summary, course.passMark) === "passed" && !certificates[course.id];
  });
}

export function useIssueCertificate(courseId: string) {
  const { api, sync } = useAccountScope();
  return useMutation({
    mutationFn: async (nameOnCert: string) => {
      // The server scores the course from synced attempts, and answers with a record to pull.
      await sync.run();
      const certificate = await getResponseData(
        api.POST("/v1/certificates", { body: { courseId, nameOnCert } }),
      );
      void sync.run();
      return certificate;
    },
  });
}

export function useShareCertificate({ code }: Certificate) {
  const { t } = useTranslation("certificates");
  const { api } = useAccountScope();
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async () => {
      const { html } = await getResponseData(
        api.GET("/v1/certificates/{code}/document", { params: { path: { code } } }),
      );
      await sharing.shareDocument({ name: t("fileName", { code }), html });
    },
  });
}
