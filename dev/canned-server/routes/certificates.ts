import { buildCatalog } from "@/dev/canned-server/content";
import { defineRoute } from "@/dev/canned-server/route";
import { getTimestamp, putRecord } from "@/dev/canned-server/state";
import type { ApiSchemas } from "@/lib/api/api-client";
import { ApiError } from "@/lib/api/api-error";
import { listLessons } from "@/lib/courses/course-progress";

export const CERTIFICATE_ROUTES = [
  defineRoute("post", "/v1/certificates", ({ state, body, authenticate }) => {
    const course = buildCatalog(state.documents).courses.find(({ id }) => id === body.courseId);
    if (!course) throw new ApiError("not_found", `No course ${body.courseId}`, 404);
    const certificate: ApiSchemas["CertificateDetails"] = {
      code: "7KQ2M-X94TD",
      status: "valid",
      nameOnCert: body.nameOnCert,
      courseTitle: course.title,
      topics: listLessons(course).map((lesson) => lesson.topic),
      passMark: course.passMark,
      scorePct: 88,
      issuedOn: getTimestamp(state).slice(0, 10),
    };
    putRecord(authenticate(), "certificate", course.id, certificate);
    return certificate;
  }),

  defineRoute("get", "/v1/certificates/{code}/document", ({ params }) => ({
    html: `<h1>Certificate ${params.code}</h1>`,
  })),
];
