"""Extracts from markdown what the checks compare and count."""

from markdown_it import MarkdownIt
from markdown_it.token import Token

PARSER = MarkdownIt("commonmark", {"html": False}).enable("table")


def extract_plain_text(markdown: str) -> str:
    """Return inline markdown as the learner reads it, without marks and link targets."""
    return " ".join(_join_text(token) for token in PARSER.parseInline(markdown))


def count_prose_words(markdown: str) -> int:
    """Count the words outside tables and code blocks."""
    word_count = 0
    is_in_table = False
    for token in PARSER.parse(markdown):
        if token.type in ("table_open", "table_close"):
            is_in_table = token.type == "table_open"
        elif token.type == "inline" and not is_in_table:
            word_count += len(_join_text(token).split())
    return word_count


def list_inline_tokens(markdown: str) -> list[Token]:
    return [child for token in PARSER.parse(markdown) for child in token.children or []]


def _join_text(token: Token) -> str:
    return "".join(
        " " if child.type.endswith("break") else child.content for child in token.children or []
    )
