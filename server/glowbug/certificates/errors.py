from glowbug.core.errors import ApiError


class CourseNotPassedError(ApiError):
    status_code = 409
    code = "course_not_passed"
    message = "A lesson of the course is incomplete, or the mean score is under the pass mark."


class CertificateRevokedError(ApiError):
    status_code = 409
    code = "certificate_revoked"
    message = "The certificate has been revoked."
