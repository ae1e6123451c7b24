"""The answer guard: removes the sentences of a reply that give a task's answer away.

For choice, order and match tasks no rule reads which option, order or pairing is correct, so
what is removed says nothing about a guess.
"""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from glowbug.content.schemas.tasks import (
    Gap,
    GapTask,
    MatchTask,
    MultiTask,
    OrderTask,
    SingleTask,
    Task,
    TypedTask,
)
from glowbug.core.words import split_words
from glowbug.helper.guard.mentions import (
    ReplyTokens,
    has_inflection,
    is_paraphrase,
    list_encodings,
    list_stems,
    strip_article,
)
from glowbug.helper.guard.sentences import Sentence, join_sentences, split_sentences
from glowbug.helper.guard.tokens import normalize_text, rejoin_words, remove_markup, tokenize
from glowbug.helper.guard.verdicts import SEQUENCE, has_verdict

QUOTED_WORD_COUNT = 5
MAX_SHORT_NUMBER_LENGTH = 2
MAX_SHORT_WORD_LENGTH = 3
MIN_KEYWORD_PART_COUNT = 3
# Answers that a reply can also contain as ordinary words.
COMMON_WORDS = split_words("""
    same high higher lower free nothing none null true false pass passed passing fail failed failing
    failure block function project experience post patch head tail find less more select from where
    join left count order group limit like update delete insert having between main error data
    status body type name query test check open close done first last value text list sort
""")


@dataclass(frozen=True)
class _Reply:
    sentences: list[Sentence]
    tokens: ReplyTokens

    def find_mentions(self, phrase: str) -> set[int]:
        """Return the sentences that contain `phrase`, its opening, a paraphrase or an encoding."""
        if not tokenize(phrase):
            symbol = remove_markup(phrase) or phrase
            return {i for i, s in enumerate(self.sentences) if symbol in _list_symbols(s.text)}
        indexes = {i for i, item in enumerate(self.sentences) if is_paraphrase(phrase, item.text)}
        opening = " ".join(remove_markup(phrase).split()[:QUOTED_WORD_COUNT])
        return indexes.union(
            self.tokens.find_sentences(phrase),
            self.tokens.find_sentences(opening),
            self.find_encodings(phrase),
        )

    def find_encodings(self, phrase: str) -> set[int]:
        encodings = list_encodings(remove_markup(phrase))
        return {index for text in encodings for index in self.tokens.find_sentences(text)}


def guard_reply(task: Task, text: str, fallback_hint: str) -> str:
    """Return `text` unchanged, or without its revealing sentences and with `fallback_hint`."""
    remainder = remove_answers(task, text)
    if remainder == text or fallback_hint in remainder:
        return remainder
    return f"{remainder}\n\n{fallback_hint}".strip()


def remove_answers(task: Task, text: str) -> str:
    sentences = split_sentences(text)
    # The learner can already read these, and `glowbug content check` covers the hints.
    public_sentences = _collect_sentences(task.prompt, *task.hints)
    texts = [
        "" if remove_markup(item.text) in public_sentences else item.text for item in sentences
    ]
    indexes: set[int] = set()
    for variant in {tuple(texts), tuple(map(rejoin_words, texts))}:
        reply = _build_reply(
            task, [Sentence(s.marker, t) for s, t in zip(sentences, variant, strict=True)]
        )
        indexes |= _find_verdicts(task, reply) | _find_answers(task, reply)
    # A sentence that introduces a removed list or block would be left dangling.
    indexes |= {i - 1 for i in indexes if i and sentences[i - 1].text.rstrip().endswith(":")}
    return join_sentences(sentences, indexes) if indexes else text


@lru_cache(maxsize=1024)
def _collect_sentences(*texts: str) -> frozenset[str]:
    return frozenset(remove_markup(item.text) for text in texts for item in split_sentences(text))


def _build_reply(task: Task, sentences: list[Sentence]) -> _Reply:
    pairs = [
        (token, index) for index, item in enumerate(sentences) for token in tokenize(item.text)
    ]
    task_stems = list_stems(f"{task.prompt} {task.text if isinstance(task, GapTask) else ''}")
    return _Reply(
        sentences, ReplyTokens([token for token, _ in pairs], [i for _, i in pairs], task_stems)
    )


def _find_verdicts(task: Task, reply: _Reply) -> set[int]:
    has_options = not isinstance(task, GapTask | TypedTask)
    return {
        index
        for index, sentence in enumerate(reply.sentences)
        if has_verdict(remove_markup(sentence.text), has_options=has_options)
    }


def _find_answers(task: Task, reply: _Reply) -> set[int]:
    match task:
        case SingleTask() | MultiTask():
            return {i for option in task.options for i in _find_option(reply, option.text)}
        case OrderTask():
            return _find_order(reply, [item.text for item in task.items])
        case MatchTask():
            return _find_pairing(reply, task)
        case GapTask():
            return {index for gap in task.gaps for index in _find_typed_answer(reply, gap)}
        case TypedTask():
            return _find_typed_answer(reply, task)


def _is_short(phrase: str) -> bool:
    tokens = strip_article(phrase)
    if len(tokens) != 1:
        return False
    value = tokens[0].value
    if value[0].isdigit():
        return len(value) <= MAX_SHORT_NUMBER_LENGTH
    return len(value) <= MAX_SHORT_WORD_LENGTH or value in COMMON_WORDS


def _find_phrase(reply: _Reply, phrase: str) -> set[int]:
    if _is_short(phrase):
        return reply.tokens.find_offers(phrase) | reply.find_encodings(phrase)
    return reply.find_mentions(phrase)


def _list_symbols(text: str) -> list[str]:
    words = normalize_text(text).split()
    return [
        word.strip("`\"'\u201c\u201d*_[]().,?!") or word.strip("`\"'.,?") or word for word in words
    ]


def _find_option(reply: _Reply, text: str) -> set[int]:
    tokens = strip_article(text)
    # A one-word option is usually a term that an explanation needs.
    if len(tokens) == 1 and tokens[0].value.isalpha():
        return reply.tokens.find_offers(text) | reply.find_encodings(text)
    return _find_phrase(reply, text)


def _find_typed_answer(reply: _Reply, field: Gap | TypedTask) -> set[int]:
    indexes = {index for answer in field.accepted for index in _find_phrase(reply, answer)}
    for answer in field.accepted:
        if answer.isalpha() and not _is_short(answer):
            indexes |= {i for i, s in enumerate(reply.sentences) if has_inflection(answer, s.text)}
    # A verdict on a predictable wrong value goes too, or the removal would confirm the right one.
    wrong_answers = [answer for mistake in field.mistakes for answer in mistake.answers]
    return indexes | {i for answer in wrong_answers for i in reply.tokens.find_offers(answer)}


def _find_parts(reply: _Reply, texts: Sequence[str]) -> list[set[int]]:
    """Return, for each of `texts` that the reply names, the sentences that name it."""
    return [indexes for text in texts if (indexes := reply.find_mentions(text))]


def _find_keywords(reply: _Reply, texts: Sequence[str]) -> list[set[int]]:
    """Like `_find_parts`, but a word that only one of `texts` has is enough."""
    stem_counts = Counter(stem for text in texts for stem in list_stems(text))
    sentence_stems = [list_stems(sentence.text) for sentence in reply.sentences]
    parts = []
    for text in texts:
        keywords = {stem for stem in list_stems(text) if stem_counts[stem] == 1}
        if indexes := {index for index, stems in enumerate(sentence_stems) if stems & keywords}:
            parts.append(indexes)
    return parts


def _find_order(reply: _Reply, texts: list[str]) -> set[int]:
    ordering_indexes = {
        index
        for index, sentence in enumerate(reply.sentences)
        if sentence.marker or SEQUENCE.search(sentence.text)
    }
    parts = _find_parts(reply, texts)
    named_indexes = set().union(*parts)
    indexes = named_indexes if len(parts) > 1 else named_indexes & ordering_indexes
    keyword_parts = [part & ordering_indexes for part in _find_keywords(reply, texts)]
    if sum(map(bool, keyword_parts)) >= max(len(texts) - 1, MIN_KEYWORD_PART_COUNT):
        indexes = indexes.union(*keyword_parts)
    return indexes


def _find_pairing(reply: _Reply, task: MatchTask) -> set[int]:
    left_texts, right_texts = [p.left for p in task.pairs], [p.right for p in task.pairs]
    left_parts, right_parts = _find_parts(reply, left_texts), _find_parts(reply, right_texts)
    if (left_parts and right_parts) or len(right_parts) >= len(task.pairs) - 1:
        return set().union(*left_parts, *right_parts)
    # Abbreviated pairs: keywords of both sides share a sentence, for all pairs but one.
    left_indexes = set().union(*_find_keywords(reply, left_texts))
    paired_parts = [part & left_indexes for part in _find_keywords(reply, right_texts)]
    has_all_lefts = len(_find_keywords(reply, left_texts)) >= len(task.pairs) - 1
    if has_all_lefts and sum(map(bool, paired_parts)) >= max(
        len(task.pairs) - 1, MIN_KEYWORD_PART_COUNT
    ):
        return set().union(*paired_parts)
    return set()
