"""Errors of the practice API."""

from glowbug.core.errors import ApiError

MAX_REPORT_COUNT = 500
MAX_TEST_CASES_PER_SCENARIO = 50


class ReportLimitError(ApiError):
    status_code = 409
    code = "report_limit"
    message = f"An account holds at most {MAX_REPORT_COUNT} bug reports."


class TestCaseLimitError(ApiError):
    status_code = 409
    code = "test_case_limit"
    message = f"A scenario holds at most {MAX_TEST_CASES_PER_SCENARIO} test cases per account."


class ReportConfirmedError(ApiError):
    status_code = 409
    code = "report_confirmed"
    message = "A confirmed report cannot be deleted."


class ReportNotConfirmedError(ApiError):
    status_code = 409
    code = "report_not_confirmed"
    message = "Only a confirmed report has a fix to retest."
