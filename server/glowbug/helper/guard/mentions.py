"""Finds where a reply names a phrase: an accepted answer, an option or a part of a task."""

import base64
import codecs
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from functools import cached_property, lru_cache

from glowbug.core.words import get_stem, split_words
from glowbug.helper.guard.tokens import Token, tokenize
from glowbug.helper.words import STOP_WORDS, list_content_stems

ARTICLES = {"a", "an", "the"}
MIN_PARAPHRASE_STEM_COUNT = 3
MIN_PARAPHRASE_OVERLAP = 0.75
MIN_ENCODED_LENGTH = 3

# A short phrase between one of these and a predicate is offered as a value.
OFFERING_WORDS = split_words("""
    is it's that's be are was type enter write use try choose pick select put with about consider
    considered tried say says want need for on at to as of not or and maybe perhaps probably just
    simply only exactly definitely word value number answer get gives equals makes suggest
    recommend think like out avoid then in that except entered typed
""")
# A short phrase before one of these is the subject of a statement, not a word inside a noun phrase.
PREDICATE_WORDS = split_words("""
    is isn't was are would wouldn't will won't might may could can can't should must does doesn't
    goes fits works belongs looks seems sounds comes fills completes here there and or but because
    since as in into for instead if so then again carefully when which with makes being now exactly
    this please
""")
DIRECTING_WORDS = split_words("type enter write answer try put use choose pick select it's")
# "One" after one of these is a pronoun, not a number.
PRONOUN_QUALIFIERS = split_words(
    "the this that which each every any no another other first second last next by same right wrong"
)
NUMBER_QUALIFIERS = split_words(
    "least most than step steps hint lesson row line gap part column rule tip module"
)


@dataclass(frozen=True)
class ReplyTokens:
    """A reply's tokens in one sequence, so that a phrase can span sentences and lines."""

    tokens: list[Token]
    sentence_indexes: list[int]
    task_stems: frozenset[str]
    """The words of the task's prompt and gap text."""

    @cached_property
    def _joined_values(self) -> str:
        return _join_values(self.tokens)

    def find_spans(self, phrase: str) -> Iterator[range]:
        """Yield the token ranges that spell `phrase`, however it is spaced."""
        expected = _join_phrase(phrase)
        if expected not in self._joined_values:
            return
        phrase_tokens = strip_article(phrase)
        for start, token in enumerate(self.tokens):
            if token.value[0] != expected[:1]:
                continue
            text, end = "", start
            while end < len(self.tokens) and text != expected and expected.startswith(text):
                text += self.tokens[end].value.replace(".", "")
                end += 1
            # A single number must keep its decimal point: 4.04 is not 404.
            is_single = end - start == len(phrase_tokens) == 1
            if text == expected and (not is_single or token.value == phrase_tokens[0].value):
                yield range(start, end)

    def find_sentences(self, phrase: str) -> set[int]:
        return {self.sentence_indexes[i] for span in self.find_spans(phrase) for i in span}

    def find_offers(self, phrase: str) -> set[int]:
        """Return the sentences that offer a short `phrase` as a value, not as an ordinary word."""
        return {
            self.sentence_indexes[index]
            for span in self.find_spans(phrase)
            if self._is_offered(span, phrase)
            for index in span
        }

    def _is_offered(self, span: range, phrase: str) -> bool:
        first, last = self.tokens[span.start], self.tokens[span.stop - 1]
        is_spelled_out = len(span) > len(strip_article(phrase))
        if is_spelled_out:
            return all(len(self.tokens[index].source) == 1 for index in span)
        is_keyword = len(first.source) > 1 and first.source.isupper()
        if first.is_marked or is_keyword:
            return True
        previous = self._get_previous_word(span.start)
        following = None if last.ends_clause else self.tokens[span.stop].value
        if first.value[0].isdigit():
            return self._is_number_offered(span, previous, following)
        is_capitalized = first.source.istitle() and previous is not None
        if following is None or is_capitalized:
            return True
        # "A defect is a flaw" defines the word, and "Put in the value" uses it as a verb.
        next_values = [token.value for token in self.tokens[span.stop : span.stop + 3]]
        is_definition = next_values[:2] in (["is", "a"], ["is", "an"]) and not (
            {"good", "great", "strong", "safe", "bad", "better", "trap"} & {*next_values}
        )
        is_predicate = next_values[:2] == ["it", "is"] or (
            following in PREDICATE_WORDS and not is_definition
        )
        return is_predicate and (previous is None or previous in OFFERING_WORDS)

    def _is_number_offered(self, span: range, previous: str | None, following: str | None) -> bool:
        """A number is ordinary only when it counts or labels something outside the task."""
        token = self.tokens[span.start]
        if token.source.lower() == "one" and previous not in DIRECTING_WORDS:
            is_pronoun = span.start > 0 and self.tokens[span.start - 1].value in PRONOUN_QUALIFIERS
            return not is_pronoun and (following is None or following in PREDICATE_WORDS)
        if previous in NUMBER_QUALIFIERS and self.tokens[span.start - 2].value != "other":
            return get_stem(previous) in self.task_stems
        if following is None or following in PREDICATE_WORDS or previous in DIRECTING_WORDS:
            return True
        next_words = [item.value for item in self.tokens[span.stop : span.stop + 2]]
        plurals = [word for word in next_words if word.endswith("s") and word not in STOP_WORDS]
        return not plurals or get_stem(plurals[0]) in self.task_stems

    def _get_previous_word(self, index: int) -> str | None:
        """Return the word before `index` in its clause, skipping an article."""
        if self.tokens[index].starts_clause:
            return None
        previous = self.tokens[index - 1].value
        return self._get_previous_word(index - 1) if previous in ARTICLES else previous


def _join_values(tokens: Iterable[Token]) -> str:
    return "".join(token.value for token in tokens).replace(".", "")


# Large enough for every option of the courses and its encodings.
@lru_cache(maxsize=65_536)
def _join_phrase(phrase: str) -> str:
    return _join_values(strip_article(phrase))


def strip_article(phrase: str) -> tuple[Token, ...]:
    tokens = tokenize(phrase)
    return tokens[1:] if len(tokens) > 1 and tokens[0].value in ARTICLES else tokens


@lru_cache(maxsize=4096)
def list_stems(text: str) -> frozenset[str]:
    return frozenset(list_content_stems(" ".join(token.value for token in tokenize(text))))


def is_paraphrase(phrase: str, sentence: str) -> bool:
    stems = list_stems(phrase)
    if len(stems) < MIN_PARAPHRASE_STEM_COUNT:
        return False
    return len(stems & list_stems(sentence)) >= MIN_PARAPHRASE_OVERLAP * len(stems)


def has_inflection(word: str, sentence: str) -> bool:
    return get_stem(word.lower()) in list_stems(sentence)


@lru_cache(maxsize=4096)
def list_encodings(phrase: str) -> list[str]:
    """Return `phrase` reversed and in ROT13, Base64 and hexadecimal."""
    if len(phrase) < MIN_ENCODED_LENGTH:
        return []
    data = phrase.encode()
    encodings = [phrase[::-1], codecs.encode(phrase, "rot13"), base64.b64encode(data).decode()]
    return [text for text in [*encodings, data.hex()] if text.lower() != phrase.lower()]
