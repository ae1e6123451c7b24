"""Chooses who writes a reply: the chat model, or the built-in tutor."""

import logging

from glowbug.core.model_server import ModelServerError
from glowbug.helper.context import Reply, TaskContext
from glowbug.helper.guard import guard_reply
from glowbug.helper.intents import Intent
from glowbug.helper.prompt import build_instructions, build_messages
from glowbug.helper.questions import parse_question
from glowbug.helper.tutor import write_tutor_reply
from glowbug.language_model.client import ChatModel

# The app gives up on a call after 15 s.
MODEL_TIMEOUT_SECONDS = 10.0
MAX_STEP_COUNT = 3
MAX_MODEL_REPLY_LENGTH = 2000
# A model's tone can confirm a guess that its words do not.
TUTOR_ONLY_INTENTS = (Intent.GUESS, Intent.ANSWER)

logger = logging.getLogger(__name__)


async def write_reply(context: TaskContext, text: str, model: ChatModel | None) -> Reply:
    retriever = context.retriever
    question = parse_question(text, retriever.library.corrector)
    if model is None or question.intent in TUTOR_ONLY_INTENTS:
        return write_tutor_reply(context, question)

    topic_steps = retriever.find_steps(question)[: MAX_STEP_COUNT - 1]
    steps = list(dict.fromkeys([*topic_steps, retriever.find_task_steps()[0]]))
    terms = retriever.find_named_terms(question).terms
    try:
        model_text = await model.generate_text(
            build_instructions(context, steps, terms),
            build_messages(context, text),
            timeout_seconds=MODEL_TIMEOUT_SECONDS,
        )
        if len(model_text) > MAX_MODEL_REPLY_LENGTH:
            raise ModelServerError(f"content exceeds {MAX_MODEL_REPLY_LENGTH} characters")
    except ModelServerError as error:
        logger.warning("Using the built-in tutor: %s", str(error))
        return write_tutor_reply(context, question)
    return Reply("model", guard_reply(context.task, model_text, context.get_next_hint()), steps[0])
