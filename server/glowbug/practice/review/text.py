"""Splits text into clauses of normalized tokens, with typos corrected and negation resolved."""

import re
import unicodedata
from collections.abc import Collection, Iterable
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import OSA

from glowbug.core.words import get_stem
from glowbug.practice.review import vocabulary

MIN_CORRECTED_LENGTH = 4
MIN_TWO_EDIT_LENGTH = 7

LIST_MARKER = re.compile(
    r"(?:^|(?<=[.;] ))[ \t]*(?:step ?)?\d{1,2}[.):](?= ?[^\W\d])", re.MULTILINE | re.IGNORECASE
)
QUOTED_QUESTION_MARK = re.compile(r"\?{2,}|(?<=[\s\"'])\?")
LONE_APOSTROPHE = re.compile(r"(?<=[\s\"(])'(?=[\s\")]|$)")
DECIMAL_COMMA = re.compile(r"(?<=\d),(?=\d\d\b)")
ZERO_CENTS = re.compile(r"(?<=\d)\.00\b")
MULTIPLIER = re.compile(r"\bx(?=\d)|(?<=\d)x\b")
WORD = re.compile(r"\d+\.\d+|\w+(?:'\w+)?|[@+]")
SENTENCE_END = re.compile(r"[.!?](?=[\s\"')]|$)|[\n;]")
CLAUSE_END = re.compile(rf"{SENTENCE_END.pattern}|[,()]|\s[-\u2013\u2014]\s")


@dataclass
class Token:
    word: str
    stem: str
    is_negated: bool = False


Clause = list[Token]


def get_stems(words: Iterable[str]) -> frozenset[str]:
    return frozenset(map(get_stem, words))


NEGATING_STEMS = get_stems(vocabulary.NEGATING_VERBS)
TRANSPARENT_STEMS = get_stems(vocabulary.TRANSPARENT_VERBS)
EXISTENCE_STEMS = get_stems(vocabulary.EXISTENCE_VERBS)


def normalize_text(text: str) -> str:
    """Lower-case `text`, drop step numbers, name lone symbols and write `50.00` as `50`."""
    text = unicodedata.normalize("NFKC", text).casefold().replace("\u2019", "'")
    text = DECIMAL_COMMA.sub(".", LIST_MARKER.sub("", text))
    text = QUOTED_QUESTION_MARK.sub(" question mark ", text)
    text = LONE_APOSTROPHE.sub(" apostrophe ", text)
    return MULTIPLIER.sub("", ZERO_CENTS.sub("", text))


def extract_words(text: str) -> list[str]:
    """Return the words of `text`, with contractions and number words rewritten."""
    return [
        part
        for word in WORD.findall(normalize_text(text))
        for part in vocabulary.REWRITES.get(word, word.replace("n't", " not")).split()
    ]


def extract_content_words(text: str) -> list[str]:
    return [word for word in extract_words(text) if word not in vocabulary.FUNCTION_WORDS]


class SpellingCorrector:
    """Replaces an unknown word with the nearest known word that has the same first letter."""

    def __init__(self, known_words: Collection[str]) -> None:
        self.known_stems = get_stems(known_words)
        self.words_by_initial: dict[str, list[str]] = {}
        for word in sorted(known_words):
            self.words_by_initial.setdefault(word[0], []).append(word)

    def correct_word(self, word: str) -> str:
        if len(word) < MIN_CORRECTED_LENGTH or not word.isalpha():
            return word
        if get_stem(word) in self.known_stems:
            return word
        candidates = self.words_by_initial.get(word[0], [])
        max_edit_count = 2 if len(word) >= MIN_TWO_EDIT_LENGTH else 1
        # The stem finds "accept" for "acepted" when only the base form is known.
        for query, cutoff in ((word, 1), (get_stem(word), 1), (word, max_edit_count)):
            nearest = process.extractOne(
                query, candidates, scorer=OSA.distance, score_cutoff=cutoff
            )
            if nearest and len(query) >= MIN_CORRECTED_LENGTH:
                return nearest[0]
        return word


def parse_clauses(text: str, corrector: SpellingCorrector) -> list[Clause]:
    clauses: list[Clause] = []
    for segment in CLAUSE_END.split(normalize_text(text)):
        clauses.append([])
        for word in map(corrector.correct_word, extract_words(segment)):
            if word in vocabulary.CLAUSE_CONJUNCTIONS:
                clauses.append([])
            elif word not in vocabulary.ARTICLES:
                clauses[-1].append(Token(word, get_stem(word)))
    for clause in clauses:
        mark_negated_tokens(clause)
    return [clause for clause in clauses if clause]


def mark_negated_tokens(clause: Clause) -> None:
    is_in_scope = False
    previous_content_token: Token | None = None
    for index, token in enumerate(clause):
        next_word = clause[index + 1].word if index + 1 < len(clause) else None
        if token.word in vocabulary.NEGATIONS:
            is_in_scope = True
            if index > 0 and clause[index - 1].word in ("can", "could"):
                clause[index - 1].is_negated = True
            # An elliptical clause negates its subject: "the phone is not".
            elif next_word is None and previous_content_token:
                previous_content_token.is_negated = True
            continue
        token.is_negated = is_in_scope
        if token.word in vocabulary.FUNCTION_WORDS:
            continue

        is_absence = token.word in vocabulary.ABSENCE_WORDS and not is_in_scope
        if previous_content_token and (
            is_absence or (is_in_scope and token.stem in EXISTENCE_STEMS)
        ):
            previous_content_token.is_negated = True
        if token.stem in NEGATING_STEMS and next_word == "to":
            is_in_scope = not is_in_scope
        else:
            is_in_scope = is_absence or (is_in_scope and token.stem in TRANSPARENT_STEMS)
        previous_content_token = token
