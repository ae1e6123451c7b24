"""The input and the output of a reply, for the built-in tutor and the model alike."""

from dataclasses import dataclass, field
from typing import Literal

from glowbug.content.schemas.tasks import Task
from glowbug.helper.library import TheoryStep
from glowbug.helper.retrieval import Retriever

ReplyKind = Literal["hint", "mistake", "definition", "passage", "not_covered", "courtesy", "model"]


@dataclass(frozen=True)
class Exchange:
    question: str
    reply: str


@dataclass(frozen=True)
class TaskContext:
    retriever: Retriever
    attempt: list[str] | None = None
    shown_hint_count: int = 0
    """Hints that the task's screen has shown, outside the conversation."""
    history: list[Exchange] = field(default_factory=list)

    @property
    def task(self) -> Task:
        return self.retriever.task.task

    def is_in_history(self, text: str) -> bool:
        return any(text in exchange.reply for exchange in self.history)

    def list_unused_hints(self) -> list[str]:
        shown_count = self.shown_hint_count if self.retriever.task.has_authored_hints else 0
        return [hint for hint in self.task.hints[shown_count:] if not self.is_in_history(hint)]

    def get_next_hint(self) -> str:
        """Return the first unused hint, or the last one again."""
        return next(iter(self.list_unused_hints()), self.task.hints[-1])


@dataclass(frozen=True)
class Reply:
    kind: ReplyKind
    text: str
    source_step: TheoryStep | None = None
    term_ids: tuple[str, ...] = ()
