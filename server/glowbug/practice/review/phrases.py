"""Finds a signature's comma-separated phrases in parsed text."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from fnmatch import fnmatchcase
from functools import cache

from glowbug.practice.review.text import Clause, Token, get_stems
from glowbug.practice.review.vocabulary import ARTICLES, SYNONYMS

MAX_GAP_TOKEN_COUNT = 3
WILDCARDS = frozenset("?*[")


@dataclass(frozen=True)
class Term:
    """One word of a phrase. It matches its inflections and synonyms, or as a wildcard pattern."""

    stems: frozenset[str]
    pattern: str | None

    def matches(self, token: Token) -> bool:
        return fnmatchcase(token.word, self.pattern) if self.pattern else token.stem in self.stems


@dataclass(frozen=True)
class Phrase:
    terms: tuple[Term, ...]
    requires_negation: bool


@dataclass(frozen=True)
class Mention:
    start_index: int
    end_index: int
    term_count: int
    is_affirmed: bool
    """False if the text says the opposite of the phrase."""

    is_negated: bool


@cache
def compile_phrases(source: str) -> tuple[Phrase, ...]:
    phrases = []
    for text in filter(str.strip, source.lower().split(",")):
        words = [word for word in text.split() if word not in ARTICLES]
        requires_negation = words[0] == "not"
        terms = tuple(map(compile_term, words[1:] if requires_negation else words))
        phrases.append(Phrase(terms, requires_negation))
    return tuple(phrases)


def compile_term(word: str) -> Term:
    stems = get_stems([word, *SYNONYMS.get(word, "").split()])
    return Term(stems, word if WILDCARDS & set(word) else None)


def find_mentions(source: str, clause: Clause) -> Iterator[Mention]:
    for phrase in compile_phrases(source):
        for start_index, token in enumerate(clause):
            if not phrase.terms[0].matches(token):
                continue
            indexes = match_following_terms(phrase.terms[1:], clause, start_index)
            is_negated = any(clause[index].is_negated for index in indexes)
            if indexes and (is_negated or not phrase.requires_negation):
                is_affirmed = is_negated == phrase.requires_negation
                yield Mention(start_index, indexes[-1], len(indexes), is_affirmed, is_negated)


def match_following_terms(terms: tuple[Term, ...], clause: Clause, start_index: int) -> list[int]:
    """Return `start_index` and the index of each of `terms` after it, or an empty list."""
    indexes = [start_index]
    for term in terms:
        index = find_next_term(term, clause, indexes[-1] + 1)
        if index is None:
            return []
        indexes.append(index)
    return indexes


def find_next_term(term: Term, clause: Clause, start_index: int) -> int | None:
    """A gap holds no number, so that "shows 1 for 3" is not "shows 3"."""
    for index in range(start_index, min(start_index + MAX_GAP_TOKEN_COUNT + 1, len(clause))):
        if term.matches(clause[index]):
            return index
        if clause[index].word[0].isdigit():
            break
    return None


def is_mentioned(source: str, clauses: Iterable[Clause]) -> bool:
    return any(True for clause in clauses for _ in find_mentions(source, clause))


def is_affirmed(source: str, clauses: Iterable[Clause]) -> bool:
    return any(item.is_affirmed for clause in clauses for item in find_mentions(source, clause))
