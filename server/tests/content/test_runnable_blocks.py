"""Runs every block in content/ that is marked `run`, and compares it with the next block."""

from dataclasses import dataclass

import pytest
import yaml

from glowbug.content.checks.markdown import PARSER
from tests.support.repository import CONTENT_DIRECTORY
from tests.support.sandbox import matches_result


@dataclass(frozen=True)
class Block:
    language: str
    options: dict[str, str]
    text: str


def list_blocks(markdown):
    blocks = []
    for token in PARSER.parse(markdown):
        # tests/sql_console/test_lesson_queries.py runs the SQL blocks, on two databases.
        if token.type == "fence" and not token.info.startswith("sql"):
            language, *words = token.info.split() or [""]
            options = dict(word.partition("=")[::2] for word in words)
            blocks.append(Block(language, options, token.content))
    return blocks


def list_texts(node):
    if isinstance(node, yaml.ScalarNode):
        return [node]
    is_mapping = isinstance(node, yaml.MappingNode)
    children = [value for _, value in node.value] if is_mapping else node.value
    return [text for child in children for text in list_texts(child)]


def collect_runnable_texts():
    for path in sorted(CONTENT_DIRECTORY.rglob("*.yaml")):
        for node in list_texts(yaml.compose(path.read_bytes(), yaml.CSafeLoader)):
            blocks = list_blocks(node.value) if "```" in node.value else []
            if any(block.options for block in blocks):
                yield pytest.param(blocks, id=f"{path.stem}:{node.start_mark.line + 1}")


@pytest.mark.parametrize("blocks", list(collect_runnable_texts()))
async def test_runnable_block_gives_shown_result(create_sandbox, blocks):
    marked_blocks = [block for block in blocks if block.options]
    sandbox = await create_sandbox(marked_blocks[0].options.get("scenario"))

    for block, next_block in zip(blocks, [*blocks[1:], None], strict=True):
        if not block.options:
            continue
        assert block.options.keys() <= {"run", "setup", "no-token", "scenario"}
        send_token = "no-token" not in block.options
        result = await sandbox.run_text(block.language, block.text, send_token=send_token)
        if "setup" not in block.options:
            assert next_block, "A block marked run needs a block with its result after it"
            assert matches_result(result, next_block.language, next_block.text), (
                f"The real result is {result.status} {result.status_message}\n"
                f"{result.headers}\n{result.text}"
            )
