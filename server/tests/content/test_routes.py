from datetime import UTC, datetime

import pytest

from glowbug.accounts.plans import Plan
from tests.support.content import build_text_step, get_catalog, get_lesson, request_lesson


class TestCatalog:
    async def test_outlines_course(self, client, lesson_versions):
        course = (await get_catalog(client))["courses"][1]

        assert {**course, "modules": len(course["modules"])} == {
            "id": "rest",
            "title": "Rest",
            "description": "A course.",
            "order": 2,
            "icon": "bug",
            "color": "sky",
            "passMark": 70,
            "freeAll": False,
            "modules": 1,
        }

    async def test_summarizes_lesson(self, client, lesson_versions):
        lesson = (await get_catalog(client))["courses"][1]["modules"][0]["lessons"][2]

        assert {**lesson, "stepIds": lesson["stepIds"][2:4]} == {
            "id": "tokens",
            "title": "Title of tokens",
            "topic": "Topic",
            "minutes": 9,
            "order": 3,
            "requiredPlan": "plus",
            "stepIds": ["tokens.theory-3", "tokens.single"],
            "taskCount": 5,
            "cardIds": [f"tokens.card-{index}" for index in range(5)],
            "questionIds": [f"tokens.question-{index}" for index in range(5)],
        }

    async def test_lists_downloadable_documents(self, client, lesson_versions):
        documents = (await get_catalog(client))["documents"]

        assert [(entry["kind"], entry["id"], entry["requiredPlan"]) for entry in documents] == [
            ("lesson", "intro", "free"),
            ("lesson", "reports", "free"),
            ("lesson", "methods", "free"),
            ("lesson", "statuses", "free"),
            ("lesson", "tokens", "plus"),
            ("glossary", "glossary", "free"),
            ("drillSet", "drills", "plus"),
            ("cheatSheetSet", "cheat-sheets", "plus"),
        ]

    @pytest.mark.parametrize("template", ['"{}"', 'W/"{}"', '"other", "{}"'])
    async def test_current_etag_gets_304(self, client, lesson_versions, template):
        etag = template.format((await get_catalog(client))["version"])

        response = await client.get("/v1/content/catalog", headers={"If-None-Match": etag})

        assert response.status_code == 304

    async def test_etag_changes_with_lesson_text(self, client, content, publish_content):
        await publish_content()
        etag = (await client.get("/v1/content/catalog")).headers["ETag"]
        content.get_step("intro.theory-1")["body"] = "Corrected."
        await publish_content()

        response = await client.get("/v1/content/catalog", headers={"If-None-Match": etag})

        assert response.status_code == 200

    async def test_empty_store_gets_503(self, client):
        response = await client.get("/v1/content/catalog")

        assert (response.status_code, response.json()["code"]) == (503, "content_not_published")


class TestDocuments:
    async def test_lesson_names_its_course_module_and_version(self, client, lesson_versions):
        lesson = await get_lesson(client, "intro")

        assert [lesson[key] for key in ("kind", "courseId", "moduleId", "version")] == [
            "lesson",
            "basics",
            "basics-module",
            lesson_versions["intro"],
        ]

    async def test_lesson_resolves_sender(self, client, lesson_versions):
        lesson = await get_lesson(client, "intro")

        assert lesson["brief"]["sender"] == {"name": "Priya", "role": "Support", "icon": "headset"}

    async def test_lesson_has_no_trace_of_retired_items(self, client, content, publish_content):
        lesson = content.get_lesson("intro")
        lesson["steps"].append({**build_text_step("intro.retired-step"), "retired": True})
        lesson["cards"].append({**lesson["cards"][0], "id": "intro.retired-card", "retired": True})
        await publish_content()

        assert "retired" not in (await request_lesson(client, "intro")).text

    async def test_glossary_lists_terms(self, client, lesson_versions):
        response = await client.get("/v1/content/documents/glossary/glossary")

        assert [term["id"] for term in response.json()["terms"]] == ["defect"]

    @pytest.mark.parametrize(("lesson_id", "status_code"), [("unknown", 404), ("a%00", 422)])
    async def test_bad_id_is_refused(self, client, lesson_versions, lesson_id, status_code):
        assert (await request_lesson(client, lesson_id)).status_code == status_code


class TestImages:
    @pytest.fixture
    async def image(self, client, content, publish_content):
        content.add_image_step("intro")
        await publish_content()
        return (await get_lesson(client, "intro"))["steps"][3]["image"]

    async def test_step_describes_image(self, image):
        assert (image["width"], image["height"], image["alt"]) == (40, 30, "The Network panel.")

    async def test_path_serves_file_without_token(self, anonymous_client, content, image):
        response = await anonymous_client.get(image["path"])

        assert response.content == (content.path / "images/intro/network.webp").read_bytes()

    async def test_response_is_immutable(self, anonymous_client, image):
        response = await anonymous_client.get(image["path"])

        assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"

    async def test_unknown_digest_gets_404(self, anonymous_client):
        response = await anonymous_client.get(f"/v1/content/images/{'0' * 64}.webp")

        assert response.status_code == 404


class TestAccess:
    @pytest.mark.parametrize("path", ["catalog", "documents/lesson/intro"])
    async def test_anonymous_caller_gets_401(self, anonymous_client, lesson_versions, path):
        assert (await anonymous_client.get(f"/v1/content/{path}")).status_code == 401

    async def test_free_account_cannot_get_third_lesson(self, client, lesson_versions):
        response = await request_lesson(client, "tokens")

        assert (response.status_code, response.json()["code"]) == (403, "plan_required")

    async def test_plus_account_gets_third_lesson(self, plus_client, lesson_versions):
        assert (await get_lesson(plus_client, "tokens"))["id"] == "tokens"

    async def test_free_course_has_no_locked_lesson(self, client, content, publish_content):
        content.files["courses/rest/course.yaml"]["free_all"] = True
        await publish_content()

        assert (await request_lesson(client, "tokens")).status_code == 200

    async def test_lapse_relocks_lesson(self, create_user, create_user_client, lesson_versions):
        user = await create_user(plan=Plan.PLUS, plan_expires_at=datetime(2020, 1, 1, tzinfo=UTC))

        response = await request_lesson(await create_user_client(user), "tokens")

        assert response.status_code == 403

    async def test_exam_questions_are_not_downloadable(self, plus_client, lesson_versions):
        response = await plus_client.get("/v1/content/documents/examBank/rest")

        assert response.status_code == 422

    async def test_lesson_omits_its_exam_questions(self, plus_client, lesson_versions):
        assert "exam-expiry" not in (await request_lesson(plus_client, "tokens")).text

    async def test_no_response_to_free_account_holds_locked_text(
        self, client, content, publish_content
    ):
        content.add_image_step("tokens")
        lesson = content.get_lesson("tokens")
        lesson["brief"]["message"] = lesson["resolution"]["body"] = "SECRET"
        lesson["cards"][0]["back"] = lesson["steps"][0]["body"] = "SECRET"
        content.get_task("tokens.typed")["accepted"] = ["SECRET"]
        await publish_content()
        paths = ["/v1/content/catalog", "/v1/sync/pull"] + [
            f"/v1/content/documents/{kind}/{document['id']}"
            for kind in ("lesson", "glossary", "examBank")
            for document in (await get_catalog(client))["documents"]
        ]

        text = "".join([(await client.get(path)).text for path in paths])

        assert "SECRET" not in text
        assert "/v1/content/images/" not in text
