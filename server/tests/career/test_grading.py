from pathlib import Path
from statistics import mean

import pytest

from glowbug.career.cues import CueText
from glowbug.career.interview.grading import grade_answer
from glowbug.career.interview.selection import select_questions
from glowbug.content.source.files import load_file
from glowbug.content.source.tree import INTERVIEW_TOPIC_ADAPTER

TOPICS = [
    load_file(path, INTERVIEW_TOPIC_ADAPTER).value
    for path in sorted((Path(__file__).parents[3] / "content/career/interview").glob("*.yaml"))
]
QUESTIONS = {question.id: question for topic in TOPICS for question in topic.questions}
FILLER = "Well I think that it is something that you would have to do if you can."


def grade_labelled_answers(file_name, label):
    lines = (Path(__file__).parent / file_name).read_text().splitlines()
    rows = [line.split("|") for line in lines if not line.startswith("#")]
    return [grade_answer(QUESTIONS[row[0]], row[2]).score_pct for row in rows if row[1] == label]


def build_keyword_list(question, separator, cue_count=None):
    """List the first alternative of each point's first `cue_count` cues, or of all its cues."""
    cues = [cue for point in question.points for cue in point.cues.split(", ")[:cue_count]]
    return separator.join(" ".join(term.split("/")[0] for term in cue.split()) for cue in cues)


def test_bank_has_at_least_80_questions():
    assert len(QUESTIONS) >= 80


@pytest.mark.parametrize("file_name", ["tuning_answers.txt", "held_out_answers.txt"])
def test_spoken_strong_answers_outscore_weak_ones(file_name):
    strong_scores = grade_labelled_answers(file_name, "strong")
    weak_scores = grade_labelled_answers(file_name, "weak")

    assert mean(strong_scores) - mean(weak_scores) >= 60


@pytest.mark.parametrize("separator", [", ", " ", " and ", ". "])
def test_keyword_list_scores_nothing(separator):
    scores = {
        grade_answer(question, build_keyword_list(question, separator)).score_pct
        for question in QUESTIONS.values()
    }

    assert scores == {0}


@pytest.mark.parametrize("template", ["{filler} {keywords}", "{keywords}. {filler}"])
@pytest.mark.parametrize("cue_count", [1, None])
def test_keyword_list_beside_a_filler_sentence_scores_nothing(template, cue_count):
    scores = {
        grade_answer(
            question,
            template.format(filler=FILLER, keywords=build_keyword_list(question, " ", cue_count)),
        ).score_pct
        for question in QUESTIONS.values()
    }

    assert scores == {0}


def test_enumeration_inside_a_sentence_is_covered():
    answer = "A request is made up of a method, URL, headers and body, and it goes to the server."

    assert grade_answer(QUESTIONS["api.request-parts"], answer).score_pct == 100


def test_single_point_in_a_fragment_is_covered():
    answer = "It has a method and a URL, and then there are the headers that go with it. Plus body."

    assert grade_answer(QUESTIONS["api.request-parts"], answer).score_pct == 100


def test_listed_term_is_reported_as_named():
    feedback = grade_answer(QUESTIONS["api.request-parts"], "method, URL, headers")

    assert [point.status for point in feedback.points] == ["named", "named", "named", "missed"]


def test_empty_answer_is_a_skip():
    assert grade_answer(QUESTIONS["sql.null"], "").form == "skipped"


@pytest.mark.parametrize(
    ("transcript", "cues"),
    [
        ("a for oh four", "404"),
        ("I'd run a sequel query", "sql"),
        ("clear the cash", "cache"),
        ("there is a work around", "workaround"),
        ("a regresion check", "regression"),
        ("I spoke to the dev", "ask developer"),
    ],
)
def test_cue_survives_transcription_and_rewording(transcript, cues):
    assert CueText.parse_speech(transcript).contains(cues)


def test_mixed_round_opens_with_a_behavioral_question():
    assert select_questions(TOPICS, {})[0][0].kind == "behavioral"


def test_mixed_round_has_five_different_topics():
    assert len({topic.id for topic, _ in select_questions(TOPICS, {})}) == 5


def test_lowest_scores_return_first_once_every_question_is_answered():
    topic = next(topic for topic in TOPICS if topic.id == "sql")
    scores = {question.id: 100 for question in topic.questions} | {"sql.null": 0}

    assert select_questions([topic], scores)[0][1].id == "sql.null"
