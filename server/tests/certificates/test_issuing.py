import asyncio
import re

from tests.support.sync import pull_data


async def test_mean_at_pass_mark_earns_certificate(finish_lessons, request_certificate):
    await finish_lessons(4, 3)

    certificate = (await request_certificate()).json()

    assert (certificate["status"], certificate["scorePct"]) == ("valid", 70)


async def test_mean_under_pass_mark_is_refused(finish_lessons, request_certificate):
    await finish_lessons(3, 3)

    assert (await request_certificate()).json()["code"] == "course_not_passed"


async def test_incomplete_course_is_refused(finish_lessons, request_certificate):
    await finish_lessons(5)

    assert (await request_certificate()).json()["code"] == "course_not_passed"


async def test_another_accounts_progress_earns_nothing(code, other_client):
    body = {"courseId": "basics", "nameOnCert": "Eve"}

    assert (await other_client.post("/v1/certificates", json=body)).status_code == 409


async def test_anonymous_caller_is_refused(anonymous_client):
    body = {"courseId": "basics", "nameOnCert": "Eve"}

    assert (await anonymous_client.post("/v1/certificates", json=body)).status_code == 401


async def test_unknown_course_is_not_found(lesson_versions, request_certificate):
    assert (await request_certificate(course_id="unknown")).status_code == 404


async def test_code_has_ten_unambiguous_characters(code):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{5}-[2-9A-HJKMNP-Z]{5}", code)


async def test_concurrent_requests_issue_one_certificate(finish_lessons, request_certificate):
    await finish_lessons(5, 5)

    responses = await asyncio.gather(*(request_certificate() for _ in range(3)))

    assert len({response.json()["code"] for response in responses}) == 1


async def test_repeated_request_keeps_first_name(code, request_certificate):
    assert (await request_certificate("Someone Else")).json()["nameOnCert"] == "Ada Lovelace"


async def test_certificate_reaches_every_device(client, code):
    assert (await pull_data(client, "certificate"))["basics"]["code"] == code


async def test_certificate_outlives_a_new_lesson(client, code, content, publish_content):
    content.add_course("basics", 1, ["intro", "reports", "extra"])

    await publish_content()

    assert (await client.get(f"/v1/certificates/{code}")).json()["status"] == "valid"


async def test_revocation_reaches_the_holder(client, code, run_cli):
    await run_cli("certificates", "revoke", code.lower())

    assert (await pull_data(client, "certificate"))["basics"]["status"] == "revoked"


async def test_revoked_certificate_is_not_reissued(code, run_cli, request_certificate):
    await run_cli("certificates", "revoke", code)

    assert (await request_certificate()).json()["status"] == "revoked"


async def test_revoked_certificate_has_no_document(client, code, run_cli):
    await run_cli("certificates", "revoke", code)

    response = await client.get(f"/v1/certificates/{code}/document")

    assert response.json()["code"] == "certificate_revoked"


async def test_revoking_unknown_code_names_it(database, run_cli):
    assert (
        "no certificate has the code 'ABC'"
        in (await run_cli("certificates", "revoke", "ABC")).output
    )
