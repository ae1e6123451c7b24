"""Merging and scoring an exam's answers."""

from datetime import datetime

from glowbug.core.errors import InvalidRequestError
from glowbug.exams.models import ExamSession
from glowbug.exams.schemas import ExamAnswers
from glowbug.progress.scoring import calculate_score_pct


def merge_answers(exam: ExamSession, incoming: ExamAnswers, now: datetime) -> None:
    """Keep each question's latest answer that was given by the deadline, whenever it arrives.

    A submitted exam is final. An expired one is scored again.
    """
    _validate_answers(exam, incoming)
    if exam.status == "submitted":
        return
    answers = exam.parse_answers().by_question_id
    for question_id, answer in incoming.by_question_id.items():
        updated_at = min(answer.updated_at, now)
        stored = answers.get(question_id)
        if updated_at <= exam.deadline and (stored is None or updated_at >= stored.updated_at):
            answers[question_id] = answer.model_copy(update={"updated_at": updated_at})
    exam.answers = {key: answer.model_dump(mode="json") for key, answer in answers.items()}
    if exam.status == "expired":
        exam.score_pct = calculate_exam_score(exam)


def calculate_exam_score(exam: ExamSession) -> int:
    """Return the percentage of correct answers. An unanswered question counts as wrong."""
    questions = exam.parse_questions()
    answers = exam.parse_answers().by_question_id
    correct_count = sum(
        question.id in answers and answers[question.id].option_id == question.correct_option_id
        for question in questions
    )
    return calculate_score_pct(correct_count, len(questions))


def _validate_answers(exam: ExamSession, answers: ExamAnswers) -> None:
    options_by_question_id = {question.id: question.options for question in exam.parse_questions()}
    for question_id, answer in answers.by_question_id.items():
        options = options_by_question_id.get(question_id)
        if options is None:
            raise InvalidRequestError(f"The exam has no question {question_id!r}.")
        if answer.option_id not in (None, *(option.id for option in options)):
            message = f"Question {question_id!r} has no option {answer.option_id!r}."
            raise InvalidRequestError(message)
