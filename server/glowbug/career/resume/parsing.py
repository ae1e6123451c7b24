"""Splits pasted text into lines and assigns each to a section."""

import re
from dataclasses import dataclass

from glowbug.career.cues import CueText
from glowbug.content.schemas.career import ResumeRubricSource, ResumeSection

MIN_STATEMENT_WORD_COUNT = 4
MIN_WORDS_PER_ITEM = 3
# "I", "Personally" or "Manually" may come before a statement's verb.
VERB_SEARCH_WORD_COUNT = 3

EMAIL = re.compile(r"[\w.+-]@[\w-]+\.\w")
PHONE = re.compile(r"(?!(?:19|20)\d\d\W)(?<!\d)\d(?:[ ().-]{0,2}\d){8,}")
LINK = re.compile(r"https?://|www\.|\w\.[a-z]{2,}/\w|\w\.github\.io", re.IGNORECASE)
# A PDF viewer breaks a long line, and the remainder starts in lower case.
WRAPPED_LINE_BREAK = re.compile(r"(?:(?<=[^\n]{45}[^\n.:])|(?<=,))\n[ \t]{0,8}(?=[a-z]+[ ,.])")
# U+F0B7 is Word's bullet.
LINE_END = re.compile(r"[\n\u2022\u25aa\u25cf\u25e6\uf0b7]|(?<=[a-z]{2}[.!]) (?=[A-Z])")
LINE_DECORATION = " \t\u00a0\u200b\ufeff-*#_=>\u00b7\u2013\u2014"
ITEM_SEPARATOR = re.compile(r"[,;|\u00b7]")
YEAR = re.compile(r"\b(?:19|20)\d\d\b")


@dataclass(frozen=True)
class ResumeLine:
    section: ResumeSection
    text: str
    cue_text: CueText
    is_statement: bool
    """Whether it says what the learner did, unlike a job title or a list of skills."""

    @property
    def has_quantity(self) -> bool:
        return any(word[0].isdigit() and not YEAR.match(word) for word in self.cue_text.words)

    @property
    def has_contact_details(self) -> bool:
        return bool(EMAIL.search(self.text) or PHONE.search(self.text))


def parse_resume(rubric: ResumeRubricSource, resume: str) -> list[ResumeLine]:
    sections_by_heading = {
        _normalize_heading(heading): section
        for section, headings in rubric.headings.items()
        for heading in headings
    }
    section: ResumeSection = "top"
    lines = []
    unwrapped_text = WRAPPED_LINE_BREAK.sub(" ", "\n".join(resume.splitlines()))
    for raw_line in LINE_END.split(unwrapped_text):
        text = raw_line.strip(LINE_DECORATION)
        heading, _, remainder = text.partition(":")
        if heading_section := sections_by_heading.get(_normalize_heading(heading)):
            section, text = heading_section, remainder.strip(LINE_DECORATION)
        if text:
            cue_text = CueText.parse_writing(text)
            is_statement = section != "skills" and _is_statement(rubric, text, cue_text)
            lines.append(ResumeLine(section, text, cue_text, is_statement))
    return lines


def _normalize_heading(text: str) -> str:
    """Keep the letters only, so that "S K I L L S" and "Skills" are equal."""
    return "".join(filter(str.isalpha, text.casefold().replace("&", "and")))


def _is_statement(rubric: ResumeRubricSource, text: str, cue_text: CueText) -> bool:
    word_count = len(cue_text.words)
    return (
        word_count >= MIN_STATEMENT_WORD_COUNT
        and word_count / len(ITEM_SEPARATOR.split(text)) >= MIN_WORDS_PER_ITEM
        and any(
            match[0] < VERB_SEARCH_WORD_COUNT
            for match in cue_text.find_matches(rubric.action_verbs)
        )
    )
