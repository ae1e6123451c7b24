import pytest

from glowbug.content.checks import load_checked_tree
from tests.support.content import build_options, build_question, build_text_step, list_causes
from tests.support.repository import CONTENT_DIRECTORY


def test_shipped_content_passes():
    assert load_checked_tree(CONTENT_DIRECTORY).active_lessons


def test_fixture_content_passes(content):
    assert list_causes(content) == []


class TestStructure:
    def test_rejects_directory_without_lessons(self, content):
        content.files = {"cast.yaml": []}

        assert list_causes(content) == ["the directory holds no lesson"]

    def test_rejects_file_that_would_be_ignored(self, content):
        content.files["glossary/more.yml"] = []

        assert list_causes(content)[0].startswith("unexpected file")

    def test_rejects_duplicate_id(self, content):
        content.get_lesson("intro")["cards"][0]["id"] = "intro.typed"

        assert list_causes(content)[0].startswith("duplicate ID 'intro.typed', first used at ")

    def test_rejects_id_without_lesson_prefix(self, content):
        content.get_lesson("intro")["cards"][0]["id"] = "card"

        assert list_causes(content) == ["id 'card' must start with 'intro.'"]

    def test_rejects_id_that_differs_from_file_name(self, content):
        content.get_lesson("reports")["id"] = "report"

        assert list_causes(content) == ["id 'report' must equal the file name 'reports'"]

    def test_rejects_duplicate_course_order(self, content):
        content.files["courses/rest/course.yaml"]["order"] = 1

        assert list_causes(content)[0].startswith("duplicate course order '1'")

    def test_rejects_unlisted_lesson(self, content):
        content.files["courses/rest/rest-module/module.yaml"]["lessons"].remove("statuses")

        assert list_causes(content) == ["lesson 'statuses' is not listed in module.yaml"]

    def test_rejects_listed_lesson_without_file(self, content):
        del content.files[content.get_lesson_name("statuses")]

        assert list_causes(content) == ["lesson file statuses.yaml does not exist"]

    def test_rejects_unknown_sender(self, content):
        content.get_lesson("intro")["brief"]["sender"] = "ceo"

        assert list_causes(content) == ["sender 'ceo' is not in cast.yaml"]

    def test_rejects_exam_question_on_lesson_of_other_course(self, content):
        question = {**build_question("intro.exam"), "lesson": "intro"}
        content.files["courses/rest/rest-module/exam.yaml"].append(question)

        assert list_causes(content) == ["lesson 'intro' is not an active lesson of this course"]

    def test_invalid_lesson_causes_no_follow_up_violations(self, content):
        content.get_step("methods.theory-1")["body"] = "A [defect](term:defect)."
        del content.get_lesson("intro")["title"]

        assert list_causes(content) == ["title: required key is missing"]


class TestLessonStandard:
    @pytest.mark.parametrize(
        ("key", "index", "expected"),
        [
            ("steps", 0, "a lesson needs 3 to 6 theory steps, got 2"),
            ("steps", -1, "a lesson needs at least 5 tasks, got 4"),
            ("cards", 0, "a lesson needs at least 5 cards, got 4"),
            ("questions", 0, "a lesson needs at least 5 questions, got 4"),
        ],
    )
    def test_retired_item_does_not_count(self, content, key, index, expected):
        content.get_lesson("intro")[key][index]["retired"] = True

        assert list_causes(content) == [expected]

    def test_rejects_seven_theory_steps(self, content):
        content.get_lesson("intro")["steps"][:0] = [build_text_step(f"intro.{n}") for n in range(4)]

        assert list_causes(content) == ["a lesson needs 3 to 6 theory steps, got 7"]

    def test_rejects_two_task_types(self, content):
        for name in ("order", "gap", "typed"):
            task = {**content.get_task("intro.single"), "prompt": name, "options": build_options()}
            content.get_step(f"intro.{name}")["task"] = {**task, "hints": ["a", "b", "c"]}

        assert list_causes(content) == ["a lesson needs at least 3 task types, got 2"]

    def test_rejects_theory_after_task(self, content):
        content.get_lesson("intro")["steps"].append(build_text_step("intro.late"))

        assert list_causes(content) == ["theory step 'intro.late' must come before the tasks"]

    def test_rejects_121_words(self, content):
        content.get_step("intro.theory-1")["body"] = "word " * 121

        assert list_causes(content) == ["body has 121 words of prose; the limit is 120"]

    def test_tables_and_code_are_not_prose(self, content):
        evidence = "\n\n| a | b |\n| - | - |\n| c | d |\n\n```text\nlog line\n```"
        content.get_step("intro.theory-1")["body"] = "word " * 120 + evidence

        assert list_causes(content) == []


class TestExercises:
    def test_rejects_missing_explanation(self, content):
        del content.get_task("intro.single")["options"][1]["explanation"]

        assert list_causes(content) == [
            "steps[3].task.options[1].explanation: required key is missing"
        ]

    def test_rejects_missing_hint(self, content):
        content.get_task("intro.single")["hints"].pop()

        assert list_causes(content)[0].startswith(
            "steps[3].task.hints: List should have at least 3"
        )

    def test_rejects_single_task_with_two_correct_options(self, content):
        content.get_task("intro.single")["options"][1]["correct"] = True

        assert list_causes(content) == ["exactly one option must be correct, got 2"]

    def test_rejects_multi_task_without_correct_option(self, content):
        content.get_task("intro.multi")["options"][0]["correct"] = False

        assert list_causes(content) == ["at least one option must be correct"]

    def test_rejects_identical_order_items(self, content):
        content.get_task("intro.order")["items"][1]["text"] = "intro_first"

        assert list_causes(content)[0].startswith("duplicate text 'intro_first'")

    def test_rejects_gap_mark_without_gap(self, content):
        content.get_task("intro.gap")["text"] = "{{status}}"

        assert list_causes(content) == [
            "the marks in text ['status'] must equal the IDs in gaps ['state'], in order"
        ]

    def test_rejects_mistake_that_is_accepted(self, content):
        mistake = {"answers": ["PAID"], "explanation": "No."}
        content.get_task("intro.gap")["gaps"][0]["mistakes"] = [mistake]

        assert list_causes(content) == ["mistake 'PAID' is also an accepted answer"]

    def test_rejects_near_duplicate_prompt(self, content):
        content.get_task("intro.single")["prompt"] = "Which basket tests the free delivery edge?"
        content.get_task("tokens.single")["prompt"] = "So which basket tests the free delivery edge"

        assert list_causes(content) == ["the prompt is a near-duplicate of that of 'intro.single'"]

    def test_accepts_same_prompt_on_different_evidence(self, content):
        content.get_task("intro.single").update(prompt="What failed?", evidence="A coupon.")
        content.get_task("tokens.single").update(prompt="What failed?", evidence="The login.")

        assert list_causes(content) == []

    @pytest.mark.parametrize(("longest_count", "violation_count"), [(4, 0), (5, 1)])
    def test_limits_longest_correct_options_to_35_percent_of_twelve(
        self, content, longest_count, violation_count
    ):
        for question in content.get_lesson("intro")["questions"][:longest_count]:
            question["options"][0]["text"] = "A defect, described at length"

        assert len(list_causes(content)) == violation_count


class TestHints:
    @pytest.mark.parametrize(
        ("answer", "hint"),
        [("404", "Try 404."), ("WHERE", "Use `WHERE`."), ("Not Found", "It is **not found**.")],
    )
    def test_rejects_typed_answer_in_hint(self, content, answer, hint):
        content.get_task("intro.typed").update(accepted=[answer], hints=[hint, "b", "c"])

        assert list_causes(content) == [f"the hint contains the answer '{answer}'"]

    @pytest.mark.parametrize(
        ("answer", "hint"),
        [
            ("2", "Look at line 2."),
            ("and", "Read the rule and the log."),
            ("WHERE", "Where does the filter go?"),
            ("GET", "You get a list."),
            ("200", "There are 1,200 rows."),
            ("test", "Think like a tester."),
        ],
    )
    def test_accepts_incidental_match(self, content, answer, hint):
        content.get_task("intro.typed").update(accepted=[answer], hints=[hint, "b", "c"])

        assert list_causes(content) == []

    def test_rejects_correct_option_in_hint(self, content):
        content.get_task("intro.single")["hints"][2] = "It is a defect."

        assert list_causes(content) == ["the hint contains the answer 'A defect'"]

    def test_accepts_hint_that_compares_options(self, content):
        content.get_task("intro.single")["hints"][2] = "How does a defect differ from a failure?"

        assert list_causes(content) == []


class TestGlossary:
    def test_rejects_link_to_unknown_term(self, content):
        content.get_task("intro.single")["hints"][0] = "See [bug](term:bug)."

        assert list_causes(content) == ["term 'bug' is not in the glossary"]

    def test_accepts_link_to_term_of_first_course(self, content):
        content.get_step("methods.theory-1")["body"] = "A [defect](term:defect)."

        assert list_causes(content) == []

    def test_rejects_link_to_term_of_later_lesson(self, content):
        content.add_term("token", lesson_id="tokens")
        content.get_step("methods.theory-1")["body"] = "A [token](term:token)."

        assert list_causes(content)[0].startswith("term 'token' is taught in lesson 'tokens'")

    def test_rejects_link_to_term_of_other_paid_course(self, content):
        content.add_term("token", lesson_id="tokens")
        content.add_course("soap", 3, ["envelopes"])
        content.get_step("envelopes.theory-1")["body"] = "A [token](term:token)."

        assert list_causes(content)[0].startswith("term 'token' is taught in lesson 'tokens'")

    def test_rejects_link_without_term_scheme(self, content):
        content.get_step("intro.theory-1")["body"] = "A [defect](defect)."

        assert list_causes(content) == ["link target 'defect' must start with 'term:'"]

    def test_rejects_clue_on_long_term(self, content):
        content.add_term("regression", lesson_id="intro", clue="It came back")

        assert list_causes(content) == [
            "a clue needs a term of one word with 3 to 9 letters, got 'regression'"
        ]


class TestImages:
    def test_rejects_missing_alt_text(self, content):
        content.add_image_step("intro")
        del content.get_step("intro.network")["image"]["alt"]

        assert list_causes(content) == ["steps[3].image.alt: required key is missing"]

    def test_rejects_missing_file(self, content):
        content.add_image_step("intro").unlink()

        assert list_causes(content) == ["image images/intro/network.webp does not exist"]

    def test_rejects_truncated_file(self, content):
        path = content.add_image_step("intro")
        path.write_bytes(path.read_bytes()[:30])

        assert list_causes(content) == ["image images/intro/network.webp is not a valid WebP file"]

    def test_rejects_file_over_120_kilobytes(self, content):
        content.add_image_step("intro").write_bytes(bytes(120 * 1024 + 1))

        assert list_causes(content) == [
            "image images/intro/network.webp has 122881 bytes; the limit is 120 KB"
        ]

    def test_rejects_path_outside_image_directory(self, content):
        content.add_image_step("intro")
        content.get_step("intro.network")["image"]["file"] = "../secret.webp"

        assert list_causes(content)[0].startswith("steps[3].image.file: expected <lesson-id>/")
