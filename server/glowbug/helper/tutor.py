"""The built-in tutor: it selects authored material and writes nothing new."""

import re

from glowbug.content.schemas.lessons import GlossaryTerm
from glowbug.helper.attempts import diagnose_attempt
from glowbug.helper.context import Reply, TaskContext
from glowbug.helper.guard import remove_answers
from glowbug.helper.intents import Intent
from glowbug.helper.library import TheoryStep
from glowbug.helper.prompt import describe_task
from glowbug.helper.questions import ParsedQuestion
from glowbug.helper.retrieval import rank_passages
from glowbug.helper.search_index import QueryTerm
from glowbug.helper.words import list_content_stems
from glowbug.progress.scoring import check_answer

MAX_DEFINITION_COUNT = 3
# A shorter passage gets the next best one too.
MIN_REPLY_LENGTH = 160
MIN_TASK_OVERLAP = 0.5
EXAMPLE = re.compile(r"\n\||```|\d|\u201c|\b(?:example|such as|suppose|imagine)\b", re.I)

NO_ANSWERS = "I won't give the answer away, but this should help."
NO_VERDICTS = "I don't confirm or rule out guesses. Check will tell you, and this should help."
NO_ATTEMPT = "You haven't checked an answer here yet, so here is a hint."
SOLVED = "Your last try passed the check, so there is nothing to fix."
LAST_HINT = "That was my last hint, so here is the part of the lesson behind this task."
SEE_STEP = "The step linked below covers that. For this task:"
COURTESY = "I'm here to help. Ask for a hint, what a word means, or why a try didn't work."
NOT_COVERED = (
    "The course doesn't cover that in the lessons you can open, and I'd rather not guess. "
    "Try other words, or ask me for a hint."
)


def write_tutor_reply(context: TaskContext, question: ParsedQuestion) -> Reply:
    """Return a reply whose authored parts have passed the answer guard."""
    match question.intent:
        case Intent.GUESS:
            return _give_hint(context, NO_VERDICTS)
        case Intent.ANSWER:
            return _give_hint(context, NO_ANSWERS)
        case Intent.HINT:
            return _give_hint(context)
        case Intent.MISTAKE:
            return _explain_attempt(context)
        case Intent.COURTESY:
            return Reply("courtesy", COURTESY)
        case _:
            return _answer_topic(context, question) or _answer_without_topic(context, question)


def _answer_topic(context: TaskContext, question: ParsedQuestion) -> Reply | None:
    retriever = context.retriever
    named = retriever.find_named_terms(question)
    is_example = question.intent is Intent.EXAMPLE
    is_only_topic = not named.other_stems and not question.asks_for_reasoning
    if named.terms and (named.is_definition_request or is_only_topic) and not is_example:
        return _define_terms(context, named.terms)
    if question.asks_for_name and (term := retriever.find_described_term(question)):
        # Naming a term that the learner has only described can be the answer itself.
        if remove_answers(context.task, f"**{term.term}**"):
            return _define_terms(context, [term])
        return _give_hint(context, NO_ANSWERS)
    steps = retriever.find_steps(question)
    # A help request often describes the learner, so a match in another lesson is coincidental.
    if question.intent is Intent.STUCK and not named.terms:
        steps = [step for step in steps if step.lesson_id == retriever.task.lesson_id]
    if steps:
        return _quote_step(context, steps[0], question.query, prefers_example=is_example)
    if named.terms and len(named.other_stems) <= 1:
        return _define_terms(context, named.terms)
    return None


def _answer_without_topic(context: TaskContext, question: ParsedQuestion) -> Reply:
    if question.intent is Intent.STUCK:
        return _give_hint(context)
    if not question.topic_stems:
        return _explain_task(context, prefers_example=question.intent is Intent.EXAMPLE)
    task_stems = set(list_content_stems(describe_task(context.task)))
    overlap = sum(stem in task_stems for stem in question.topic_stems) / len(question.topic_stems)
    return _give_hint(context) if overlap >= MIN_TASK_OVERLAP else Reply("not_covered", NOT_COVERED)


def _give_hint(context: TaskContext, lead_in: str = "") -> Reply:
    if context.list_unused_hints():
        step = context.retriever.find_task_steps()[0]
        return Reply("hint", _join_paragraphs(lead_in, context.get_next_hint()), step)
    reply = _explain_task(context, prefers_example=False)
    return Reply(reply.kind, _join_paragraphs(lead_in or LAST_HINT, reply.text), reply.source_step)


def _explain_attempt(context: TaskContext) -> Reply:
    if context.attempt is None:
        return _give_hint(context, NO_ATTEMPT)
    step = context.retriever.find_task_steps()[0]
    if check_answer(context.task, context.attempt):
        return Reply("mistake", SOLVED, step)
    diagnosis = diagnose_attempt(context.task, context.attempt)
    explanations = [remove_answers(context.task, text) for text in diagnosis.explanations]
    text = _join_paragraphs(diagnosis.summary, *explanations, context.get_next_hint())
    return Reply("mistake", text, step)


def _define_terms(context: TaskContext, terms: list[GlossaryTerm]) -> Reply:
    terms = terms[:MAX_DEFINITION_COUNT]
    step = context.retriever.library.steps_by_term_id.get(terms[0].id)
    # The label only repeats the learner's word. Removing it would show that it is the answer.
    paragraphs = [
        f"**{term.term[0].upper()}{term.term[1:]}:** {definition}"
        for term in terms
        if (definition := remove_answers(context.task, term.definition))
    ]
    text = _join_paragraphs(*paragraphs) or _join_paragraphs(SEE_STEP, context.get_next_hint())
    return Reply("definition", text, step, tuple(term.id for term in terms))


def _explain_task(context: TaskContext, *, prefers_example: bool) -> Reply:
    """Quote the most relevant step that has something new to say."""
    query = context.retriever.build_task_query()
    steps = context.retriever.find_task_steps()
    for step in steps:
        reply = _quote_step(context, step, query, prefers_example=prefers_example)
        if not context.is_in_history(reply.text):
            return reply
    return _quote_step(context, steps[0], query, prefers_example=prefers_example)


def _quote_step(
    context: TaskContext, step: TheoryStep, query: list[QueryTerm], *, prefers_example: bool
) -> Reply:
    passages = [
        text for item in step.list_passages() if (text := remove_answers(context.task, item))
    ]
    ranked = rank_passages(passages, query)
    if prefers_example:
        ranked.sort(key=lambda passage: not EXAMPLE.search(passage))
    selected = ranked[: 2 if ranked and len(ranked[0]) < MIN_REPLY_LENGTH else 1]
    # Two passages can reveal together what neither does alone.
    text = remove_answers(context.task, _join_paragraphs(*sorted(selected, key=passages.index)))
    return Reply("passage", text or _join_paragraphs(SEE_STEP, context.get_next_hint()), step)


def _join_paragraphs(*paragraphs: str) -> str:
    return "\n\n".join(filter(None, paragraphs))
