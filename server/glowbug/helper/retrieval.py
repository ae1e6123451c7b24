"""Finds the glossary terms and theory steps for a question, in the lessons that are open."""

import re
from dataclasses import dataclass

from glowbug.accounts.plans import Plan
from glowbug.content.schemas.lessons import GlossaryTerm
from glowbug.core.words import get_stem
from glowbug.helper.library import Library, LibraryTask, TheoryStep, build_term_key
from glowbug.helper.questions import ParsedQuestion
from glowbug.helper.search_index import Match, QueryTerm, SearchIndex
from glowbug.helper.vocabulary import FILLER_WORDS
from glowbug.helper.words import STOP_WORDS, list_bigrams, list_content_stems

# A question is usually about the lesson on screen.
CURRENT_LESSON_BOOST = 3.5
CURRENT_COURSE_BOOST = 1.3
MIN_COVERAGE_IN_LESSON = 0.2
MIN_COVERAGE_ELSEWHERE = 0.5
MIN_DEFINITION_COVERAGE = 0.5
MAX_TERM_WORD_COUNT = 4
PHRASE_WEIGHT = 0.4
# Matched against a question whose glossary terms are replaced by TERM.
TERM = r"(?:an? |the |this |that )?TERM(?: (?:TERM|tests?|testing|server|bugs?|thing|stuff))?"
DEFINITION_REQUEST = re.compile(
    r"\b(?:whats|whos|(?:what|who)(?: \w+){0,2} (?:is|are)|explain|define|meaning of"
    r"|mean by|meant by|"
    rf"word|term|heard of) {TERM}(?:$| (?:again|exactly|even|here|anyway|actually|please|pls|i|im|"
    r"it|is it|like|and|then|though|in (?:this|the lesson|plain|simple|testing))\b)"
    rf"|\b(?:what|does|do) {TERM} (?:\w+ )?(?:means?|stands? for)\b|\bwhat {TERM} (?:is|are)$"
    rf"|\b(?:between|is) {TERM} (?:and|the same (?:thing )?as|different (?:from|to)) {TERM}$"
)


@dataclass(frozen=True)
class NamedTerms:
    terms: list[GlossaryTerm]
    other_stems: set[str]
    """The question's topic outside `terms`."""
    is_definition_request: bool


@dataclass(frozen=True)
class Retriever:
    library: Library
    task: LibraryTask
    plan: Plan

    def find_steps(self, question: ParsedQuestion) -> list[TheoryStep]:
        """Return the steps for `question`, best first, or none if no step covers enough of it."""
        phrase_query = [(bigram,) for bigram in list_bigrams(question.words)]
        phrase_scores = {
            match.index: match.score
            for match in self.library.step_phrase_index.search(phrase_query)
        }
        matches_by_step = {
            step: match
            for match in self.library.step_index.search(question.query)
            if self._is_open((step := self.library.steps[match.index]).lesson_id)
        }
        if not any(self._is_sufficient(step, match) for step, match in matches_by_step.items()):
            return []
        # Once the question is known to be about the course, any step of this lesson competes.
        scores_by_step = {
            step: (match.score + PHRASE_WEIGHT * phrase_scores.get(match.index, 0))
            * self._get_boost(step)
            for step, match in matches_by_step.items()
            if step.lesson_id == self.task.lesson_id or self._is_sufficient(step, match)
        }
        return sorted(scores_by_step, key=lambda step: -scores_by_step[step])

    def find_task_steps(self) -> list[TheoryStep]:
        """Return the steps of the task's lesson, the most relevant to the task first."""
        ranked_steps = [
            self.library.steps[match.index]
            for match in self.library.step_index.search(self.build_task_query())
        ]
        steps = dict.fromkeys([*ranked_steps, *self.library.steps])
        return [step for step in steps if step.lesson_id == self.task.lesson_id]

    def build_task_query(self) -> list[QueryTerm]:
        task = self.task.task
        hints = task.hints if self.task.has_authored_hints else []
        return [(stem,) for stem in list_content_stems(" ".join([task.prompt, *hints]))]

    def find_named_terms(self, question: ParsedQuestion) -> NamedTerms:
        terms_by_key = {
            key: term
            for key, term in zip(self.library.term_keys, self.library.terms, strict=True)
            if self._is_open(term.lesson)
        }
        terms_by_id: dict[str, GlossaryTerm] = {}
        other_stems, template_words = set(question.topic_stems), []
        start = 0
        while start < len(question.words):
            # The longest term wins: "boundary value analysis" before "boundary".
            spans = (question.words[start : start + n] for n in range(MAX_TERM_WORD_COUNT, 0, -1))
            span = next((span for span in spans if build_term_key(span) in terms_by_key), [])
            # WHERE is a term, but only in a question that has no other topic.
            if span and (set(span) - STOP_WORDS - FILLER_WORDS or (start and not other_stems)):
                term = terms_by_key[build_term_key(span)]
                terms_by_id[term.id] = term
                other_stems -= set(map(get_stem, span))
                template_words.append("TERM")
            else:
                span = [question.words[start]]
                template_words += span
            start += len(span)
        is_asked_about = bool(DEFINITION_REQUEST.search(" ".join(template_words)))
        return NamedTerms(list(terms_by_id.values()), other_stems, is_asked_about)

    def find_described_term(self, question: ParsedQuestion) -> GlossaryTerm | None:
        """Return the term whose definition `question` paraphrases."""
        terms = (
            self.library.terms[match.index]
            for match in self.library.term_index.search(question.query)
            if match.coverage >= MIN_DEFINITION_COVERAGE
        )
        return next((term for term in terms if self._is_open(term.lesson)), None)

    def _is_sufficient(self, step: TheoryStep, match: Match) -> bool:
        # One common word in the current lesson is not enough.
        is_in_lesson = step.lesson_id == self.task.lesson_id and match.term_count > 1
        return match.coverage >= (
            MIN_COVERAGE_IN_LESSON if is_in_lesson else MIN_COVERAGE_ELSEWHERE
        )

    def _get_boost(self, step: TheoryStep) -> float:
        if step.lesson_id == self.task.lesson_id:
            return CURRENT_LESSON_BOOST
        return CURRENT_COURSE_BOOST if step.course_id == self.task.course_id else 1

    def _is_open(self, lesson_id: str) -> bool:
        required_plan = self.library.plans_by_lesson_id.get(lesson_id)
        return required_plan is not None and self.plan.includes(required_plan)


def rank_passages(passages: list[str], query: list[QueryTerm]) -> list[str]:
    matches = SearchIndex([list_content_stems(passage) for passage in passages]).search(query)
    return list(dict.fromkeys([*(passages[match.index] for match in matches), *passages]))
