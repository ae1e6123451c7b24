"""An account on the Pro plan that owns one resource of every kind."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from httpx import AsyncClient
from sqlalchemy import select

from glowbug.accounts.passwords import hash_password
from glowbug.career.models import CoachingJobRow
from glowbug.content.models import StoredImage
from glowbug.email_codes.models import EmailCode
from glowbug.speech.models import StoredTranscription
from tests.support.accounts import create_account
from tests.support.billing import submit_receipt
from tests.support.career import WEAK_RESUME, put_resume, start_round
from tests.support.helper import ask_helper
from tests.support.operation_cases import NOTE
from tests.support.practice import COUPON_TEST_CASE, LAST_UNIT_REPORT
from tests.support.progress import LessonRun
from tests.support.sql_console import run_sql
from tests.support.sync import build_change, pull_page, push_changes

PRIVATE_TEXT = "zebracorn"
"""Part of every text that the owner has written."""

EMAILED_CODE = "12345678"


@dataclass
class Owner:
    id: UUID
    client: AsyncClient
    values: dict[str, str] = field(default_factory=dict)
    """The IDs, codes and tokens that requests need."""


async def create_owner(client, database, lesson_versions, receipt):
    """Sign `client` in to a new account, and create its resources."""
    email = f"{PRIVATE_TEXT}@example.com"
    session = (await create_account(client, displayName=PRIVATE_TEXT, email=email)).json()
    client.headers["Authorization"] = f"Bearer {session['token']}"
    (await submit_receipt(client, receipt)).raise_for_status()
    owner = Owner(UUID(session["account"]["id"]), client, {"email": email, "receipt": receipt})
    owner.values |= await create_course_resources(client, lesson_versions)
    owner.values |= await create_practice_resources(client)
    owner.values |= await create_career_resources(client)
    owner.values |= await insert_job_results(database, owner.id)
    return owner


async def send_json(client, method, path, body=None, **options):
    return (await client.request(method, path, json=body, **options)).raise_for_status().json()


async def create_course_resources(client, lesson_versions):
    cursor = (await pull_page(client))["cursor"]
    runs = [LessonRun(lesson_versions, lesson_id) for lesson_id in ("intro", "reports")]
    note = build_change("note", str(uuid4()), NOTE | {"text": PRIVATE_TEXT, "draftId": runs[0].id})
    await push_changes(client, [*runs[0].build_attempts(), *runs[1].build_attempts(), note])
    course = {"courseId": "basics"}
    certificate = await send_json(
        client, "POST", "/v1/certificates", course | {"nameOnCert": PRIVATE_TEXT}
    )
    return {
        "cursor": cursor,
        "intro_version": lesson_versions["intro"],
        "tokens_version": lesson_versions["tokens"],
        "run_id": runs[0].id,
        "note_id": note["key"],
        "certificate_code": certificate["code"],
        "exam_id": (await send_json(client, "POST", "/v1/exams", course))["record"]["key"],
        "exchange_id": (await ask_helper(client, PRIVATE_TEXT, "intro.typed"))["id"],
    }


async def create_practice_resources(client):
    link = await send_json(client, "POST", "/v1/practice/scenarios/shop-limits/shop")
    shop_token = link["path"].partition("#token=")[2]
    await client.post(
        "/shop/api/basket/items",
        json={"productId": 107, "quantity": 3},
        headers={"Authorization": f"Bearer {shop_token}"},
    )
    ids = {name: str(uuid4()) for name in ("confirmed_report_id", "report_id", "test_case_id")}
    for name in ("confirmed_report_id", "report_id"):
        report = LAST_UNIT_REPORT | {"environment": PRIVATE_TEXT}
        await send_json(client, "PUT", f"/v1/practice/reports/{ids[name]}", report)
    test_case = COUPON_TEST_CASE | {"title": PRIVATE_TEXT}
    await send_json(client, "PUT", f"/v1/practice/test-cases/{ids['test_case_id']}", test_case)
    for scenario_id in ("shop-limits", "rest-api"):
        await send_json(client, "POST", f"/v1/practice/scenarios/{scenario_id}/hints")
    await run_sql(client, "SELECT name FROM products WHERE stock = 0")
    sandbox_token = (await send_json(client, "GET", "/v1/sandbox"))["token"]
    return ids | {"shop_token": shop_token, "sandbox_token": sandbox_token}


async def create_career_resources(client):
    await send_json(client, "PUT", "/v1/language-model/consent", {"isGranted": True})
    (await put_resume(client, f"{WEAK_RESUME}- Responsible for {PRIVATE_TEXT}.")).raise_for_status()
    return {"round_id": (await start_round(client))["id"]}


async def insert_job_results(database, user_id):
    """Insert the rows that background jobs would write."""
    now = datetime.now(UTC)
    code = {"code_hash": await hash_password(EMAILED_CODE), "expires_at": now + timedelta(hours=1)}
    rows = {
        "reset_id": EmailCode(purpose="password_reset", **code),
        "verification_id": EmailCode(purpose="email_verification", **code),
        "transcription_id": StoredTranscription(text=PRIVATE_TEXT, created_at=now),
        "coaching_id": CoachingJobRow(reply='{"comments": []}', attempt_count=1, created_at=now),
    }
    async with database.begin_session() as session:
        for row in rows.values():
            row.id, row.user_id = uuid4(), user_id
            session.add(row)
        image_digest = await session.scalar(select(StoredImage.digest))
    ids = {name: str(row.id) for name, row in rows.items()}
    return ids | {"code": EMAILED_CODE, "image_digest": image_digest}
