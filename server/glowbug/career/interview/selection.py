"""Chooses the questions of a round."""

import random
from collections.abc import Mapping, Sequence

from glowbug.content.schemas.career import InterviewQuestion, InterviewTopic

QUESTIONS_PER_ROUND = 5
UNANSWERED_SCORE = -1

TopicQuestion = tuple[InterviewTopic, InterviewQuestion]


def select_questions(
    topics: Sequence[InterviewTopic], scores_by_question_id: Mapping[str, int]
) -> list[TopicQuestion]:
    """Prefer unanswered questions, then low scores. Open with a behavioral one; vary the topics."""
    candidates = [(topic, question) for topic in topics for question in topic.questions]
    random.shuffle(candidates)
    candidates.sort(key=lambda item: scores_by_question_id.get(item[1].id, UNANSWERED_SCORE))

    selected = [item for item in candidates if item[0].kind == "behavioral"][:1]
    for topic, question in candidates:
        if topic.kind == "technical" and all(topic is not other for other, _ in selected):
            selected.append((topic, question))
    selected_ids = {question.id for _, question in selected}
    selected += [item for item in candidates if item[1].id not in selected_ids]
    return selected[:QUESTIONS_PER_ROUND]
