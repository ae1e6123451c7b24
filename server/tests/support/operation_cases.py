"""A valid request for every operation of the API, and who may send it.

`$name` in a value stands for that entry of `Owner.values`.
"""

import json
from dataclasses import dataclass, field
from hashlib import sha256
from string import Template

from glowbug.accounts.plans import Plan
from glowbug.openapi import OPENAPI_PATH
from tests.support.accounts import PASSWORD
from tests.support.career import WEAK_RESUME
from tests.support.openapi import ApiDescription
from tests.support.practice import COUPON_TEST_CASE, LAST_UNIT_REPORT
from tests.support.sync import build_change

API = ApiDescription(json.loads(OPENAPI_PATH.read_text("utf-8")))

SUCCESS = "success"
NOT_FOUND = "not_found"


@dataclass(frozen=True)
class Case:
    operation: str
    values: dict = field(default_factory=dict)

    plan: Plan | None = Plan.FREE
    """The lowest plan that may send the request. None if it needs no account."""

    other_account_outcome: str = SUCCESS
    """An error code, or SUCCESS if the request then concerns only that account's own data."""

    variant: str = ""

    def __str__(self):
        return f"{self.operation} {self.variant}".strip()

    def resolve_values(self, owner):
        return json.loads(Template(json.dumps(self.values)).safe_substitute(owner.values))


def build_push_case(record_type, key, data, *, variant="", **options):
    body = {"changes": [build_change(record_type, key, data)]}
    return Case("POST /v1/sync/push", {"body": body}, variant=variant or record_type, **options)


def get_outcome(response):
    """Return SUCCESS or the error code. A push is answered per change."""
    if not response.is_success:
        return response.json()["code"]
    if response.url.path == "/v1/sync/push":
        [result] = response.json()["results"]
        return result["error"]["code"] if result["error"] else SUCCESS
    return SUCCESS


NEW_ID = "00000000-0000-4000-8000-000000000001"
DATE = "2025-03-01"
TIMESTAMP = "2025-03-01T10:00:00Z"
NONCE = "a nonce of 21 letters"
IDENTITY_CLAIMS = {
    "sub": "1",
    "nonce": sha256(NONCE.encode()).hexdigest(),
    "email": "grace@example.com",
    "email_verified": True,
}
IDENTITY_SIGN_IN = {
    "provider": "google",
    "identityToken": json.dumps(IDENTITY_CLAIMS),
    "nonce": NONCE,
    "authorizationCode": "code",
    "displayName": "Grace",
    "timezone": "UTC",
}
CREDENTIALS = {"email": "$email", "password": PASSWORD, "timezone": "UTC"}
PASSWORD_RESET = {
    "codeId": "$reset_id",
    "code": "$code",
    "newPassword": PASSWORD,
    "timezone": "UTC",
}
ATTEMPT = {
    "lessonId": "intro",
    "taskId": "intro.typed",
    "runId": "$run_id",
    "contentVersion": "$intro_version",
    "answer": ["404"],
    "localDate": DATE,
}
PAID_ATTEMPT = {"lessonId": "tokens", "taskId": "tokens.typed", "contentVersion": "$tokens_version"}
POSITION = {
    "runId": "$run_id",
    "contentVersion": "$intro_version",
    "lastStepId": "intro.typed",
    "finishedOn": DATE,
    "updatedAt": TIMESTAMP,
}
NOTE = {
    "lessonId": "intro",
    "stepId": "intro.typed",
    "text": "Check both sides",
    "deleted": False,
    "updatedAt": TIMESTAMP,
    "draftId": NEW_ID,
    "baseVersion": 0,
}
CARD_STATE = {
    "ease": 2.5,
    "intervalDays": 1,
    "dueOn": DATE,
    "reps": 1,
    "lapses": 0,
    "updatedAt": TIMESTAMP,
}
GAME_RESULT = {"date": DATE, "gameType": "quiz", "words": [{"termId": "defect", "isScored": True}]}
PROBLEM_REPORT = {
    "itemId": "intro.typed",
    "contentVersion": "$intro_version",
    "reason": "typo",
    "comment": "A letter is missing",
}
EXAM_ANSWERS = {"byQuestionId": {"1": {"optionId": "1", "isFlagged": True, "updatedAt": TIMESTAMP}}}
HELPER_MESSAGE = {"id": NEW_ID, "text": "Why is it wrong?", "attempt": ["1"], "shownHintCount": 1}
PAID_TEST_CASE = {"scenarioId": "rest-api", "requirementId": "rest-api.refusals"}
GRPC_CALL = {
    "method": "GetProduct",
    "messages": ['{"id": 104}'],
    "metadata": [{"name": "x-request-id", "value": "1"}],
    "deadlineMs": 10_000,
}


PUBLIC_CASES = [
    Case("GET /health", plan=None),
    Case("GET /v1/certificates/{code}", {"code": "$certificate_code"}, plan=None),
    Case("GET /v1/content/images/{digest}.webp", {"digest": "$image_digest"}, plan=None),
    Case("GET /v1/identity-providers", {"platform": "ios"}, plan=None),
    Case(
        "POST /v1/accounts",
        {"body": CREDENTIALS | {"displayName": "Grace", "email": "grace@example.com"}},
        plan=None,
    ),
    Case("POST /v1/identity-sessions", {"body": IDENTITY_SIGN_IN}, plan=None),
    Case("POST /v1/password-resets", {"body": {"email": "$email"}}, plan=None),
    Case("POST /v1/password-resets/completion", {"body": PASSWORD_RESET}, plan=None),
    Case("POST /v1/sessions", {"body": CREDENTIALS}, plan=None),
]
ACCOUNT_CASES = [
    Case("DELETE /v1/sessions/current"),
    Case("GET /v1/accounts/current/export"),
    Case("POST /v1/accounts/current/deletion", {"body": {"password": PASSWORD}}),
    Case("PUT /v1/accounts/current/name", {"body": {"displayName": "Grace"}}),
    Case(
        "PUT /v1/accounts/current/password",
        {"body": {"currentPassword": PASSWORD, "newPassword": "a new password"}},
    ),
    Case("PUT /v1/accounts/current/timezone", {"body": {"timezone": "Europe/Berlin"}}),
    Case("POST /v1/email-verifications"),
    Case(
        "POST /v1/email-verifications/completion",
        {"body": {"codeId": "$verification_id", "code": "$code"}},
        other_account_outcome="invalid_code",
    ),
    Case(
        "POST /v1/receipts",
        {"body": {"receipt": "$receipt"}},
        other_account_outcome="receipt_in_use",
    ),
    Case("GET /v1/language-model"),
    Case("PUT /v1/language-model/consent", {"body": {"isGranted": False}}),
]
SYNC_CASES = [
    Case("GET /v1/sync/pull", {"cursor": "$cursor"}),
    build_push_case("activityDay", DATE, {"date": DATE}),
    build_push_case("attempt", NEW_ID, ATTEMPT),
    build_push_case("attempt", NEW_ID, ATTEMPT | PAID_ATTEMPT, plan=Plan.PLUS, variant="paid task"),
    build_push_case("cardState", "intro.card-1", CARD_STATE),
    build_push_case("drillBest", "status-codes", {"correctCount": 9, "durationSeconds": 60}),
    build_push_case("examAnswers", "$exam_id", EXAM_ANSWERS, other_account_outcome=NOT_FOUND),
    build_push_case("gameResult", f"{DATE}.quiz", GAME_RESULT),
    build_push_case("lessonProgress", "intro", POSITION),
    build_push_case(
        "lessonProgress",
        "tokens",
        POSITION | {"contentVersion": "$tokens_version"},
        plan=Plan.PLUS,
        variant="paid lesson",
    ),
    build_push_case("note", "$note_id", NOTE),
    build_push_case("problemReport", NEW_ID, PROBLEM_REPORT),
    build_push_case("reviewResult", "intro.typed", {"lastCorrectOn": DATE, "lastWrongOn": DATE}),
]
COURSE_CASES = [
    Case("GET /v1/content/catalog"),
    Case("GET /v1/content/documents/{kind}/{id}", {"kind": "lesson", "id": "intro"}),
    Case(
        "GET /v1/content/documents/{kind}/{id}",
        {"kind": "lesson", "id": "tokens"},
        Plan.PLUS,
        variant="paid lesson",
    ),
    Case("GET /v1/games/pools"),
    Case("POST /v1/exams", {"body": {"courseId": "basics"}}, Plan.PLUS),
    Case("GET /v1/exams/{id}", {"id": "$exam_id"}, Plan.PLUS, NOT_FOUND),
    Case(
        "POST /v1/exams/{id}/submission",
        {"id": "$exam_id", "body": EXAM_ANSWERS},
        Plan.PLUS,
        NOT_FOUND,
    ),
    Case(
        "POST /v1/certificates",
        {"body": {"courseId": "basics", "nameOnCert": "Grace"}},
        other_account_outcome="course_not_passed",
    ),
    Case(
        "GET /v1/certificates/{code}/document",
        {"code": "$certificate_code"},
        other_account_outcome=NOT_FOUND,
    ),
]
HELPER_CASES = [
    Case("GET /v1/helper/conversations/{taskId}", {"taskId": "intro.typed"}),
    Case(
        "POST /v1/helper/conversations/{taskId}/messages",
        {"taskId": "intro.typed", "body": HELPER_MESSAGE},
    ),
    Case(
        "POST /v1/helper/conversations/{taskId}/messages",
        {"taskId": "tokens.typed", "body": HELPER_MESSAGE},
        Plan.PLUS,
        variant="paid task",
    ),
    Case(
        "PUT /v1/helper/exchanges/{id}/report",
        {"id": "$exchange_id"},
        other_account_outcome=NOT_FOUND,
    ),
    Case("POST /v1/transcriptions", {"files": {"recording": "no audio"}}),
    Case(
        "GET /v1/transcriptions/{id}", {"id": "$transcription_id"}, other_account_outcome=NOT_FOUND
    ),
]
PRACTICE_CASES = [
    *(
        Case(operation, {"scenario_id": scenario_id}, plan, variant=scenario_id)
        for operation in (
            "POST /v1/practice/scenarios/{scenario_id}/shop",
            "GET /v1/practice/scenarios/{scenario_id}/hints",
            "POST /v1/practice/scenarios/{scenario_id}/hints",
            "GET /v1/practice/scenarios/{scenario_id}/coverage",
        )
        for scenario_id, plan in (("shop-limits", Plan.FREE), ("rest-api", Plan.PLUS))
    ),
    Case("GET /v1/practice/portfolio"),
    Case("GET /v1/practice/reports"),
    Case(
        "PUT /v1/practice/reports/{report_id}",
        {"report_id": "$report_id", "body": LAST_UNIT_REPORT},
    ),
    Case(
        "PUT /v1/practice/reports/{report_id}",
        {"report_id": NEW_ID, "body": LAST_UNIT_REPORT | {"scenarioId": "rest-api"}},
        Plan.PLUS,
        variant="rest-api",
    ),
    Case("DELETE /v1/practice/reports/{report_id}", {"report_id": "$report_id"}),
    Case(
        "POST /v1/practice/reports/{report_id}/retests",
        {"report_id": "$confirmed_report_id", "body": {"decision": "verify"}},
        other_account_outcome=NOT_FOUND,
    ),
    Case("GET /v1/practice/test-cases"),
    Case(
        "PUT /v1/practice/test-cases/{test_case_id}",
        {"test_case_id": "$test_case_id", "body": COUPON_TEST_CASE},
    ),
    Case(
        "PUT /v1/practice/test-cases/{test_case_id}",
        {"test_case_id": NEW_ID, "body": COUPON_TEST_CASE | PAID_TEST_CASE},
        Plan.PLUS,
        variant="rest-api",
    ),
    Case("DELETE /v1/practice/test-cases/{test_case_id}", {"test_case_id": "$test_case_id"}),
]
SANDBOX_CASES = [
    Case("GET /v1/sandbox", plan=Plan.PLUS),
    Case("POST /v1/sandbox/token", plan=Plan.PLUS),
    Case("POST /v1/sandbox/reset", plan=Plan.PLUS),
    Case("PUT /v1/sandbox/scenario", {"body": {"scenarioId": "rest-api"}}, Plan.PLUS),
    Case("GET /v1/sandbox/protocols/{protocol}", {"protocol": "rest"}, Plan.PLUS),
    Case("GET /v1/sandbox/protocols/{protocol}/challenges", {"protocol": "rest"}, Plan.PLUS),
    Case("POST /v1/sandbox/grpc-calls", {"body": GRPC_CALL}, Plan.PLUS),
    Case("GET /v1/sql/schema"),
    Case("GET /v1/sql/examples"),
    Case("GET /v1/sql/challenges"),
    Case("POST /v1/sql/runs", {"body": {"script": "SELECT 1", "scenarioId": "data-audit"}}),
]
CAREER_CASES = [
    Case("GET /v1/career/interview"),
    Case("POST /v1/career/interview/rounds", {"body": {"topicId": "fundamentals"}}, Plan.PRO),
    Case(
        "GET /v1/career/interview/rounds/{round_id}", {"round_id": "$round_id"}, Plan.PRO, NOT_FOUND
    ),
    Case(
        "PUT /v1/career/interview/rounds/{round_id}/answers/{index}",
        {"round_id": "$round_id", "index": 0, "body": {"text": "I would ask the developer."}},
        Plan.PRO,
        NOT_FOUND,
    ),
    Case("DELETE /v1/career/interview/rounds/{round_id}", {"round_id": "$round_id"}),
    Case("GET /v1/career/resume"),
    Case(
        "PUT /v1/career/resume/review", {"body": {"resume": WEAK_RESUME, "jobAd": "SQL"}}, Plan.PRO
    ),
    Case("DELETE /v1/career/resume/review"),
    Case(
        "PUT /v1/career/coaching/{coaching_id}/report",
        {"coaching_id": "$coaching_id"},
        other_account_outcome=NOT_FOUND,
    ),
]

PRIVATE_CASES = [
    *ACCOUNT_CASES,
    *SYNC_CASES,
    *COURSE_CASES,
    *HELPER_CASES,
    *PRACTICE_CASES,
    *SANDBOX_CASES,
    *CAREER_CASES,
]
CASES = PUBLIC_CASES + PRIVATE_CASES
