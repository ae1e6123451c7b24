"""Starts one worker process per run, so that no state or failure outlives the run."""

import asyncio
import json
import signal
import sys
from collections.abc import Sequence
from dataclasses import dataclass

from pydantic import TypeAdapter

from practice_shop.sql import worker
from practice_shop.sql.database import build_image
from practice_shop.sql.script import Statement

# The worker limits its own CPU time. This limit covers a process that gets no CPU.
PROCESS_TIMEOUT_SECONDS = 10
TIMEOUT_MESSAGE = "time limit exceeded"

Cell = int | float | str | None


@dataclass(frozen=True)
class Result:
    columns: list[str]
    rows: list[list[Cell]]
    row_count: int
    changed_row_count: int


@dataclass(frozen=True)
class Failure:
    message: str
    offset: int | None = None
    """The position of a syntax error in its statement."""


@dataclass(frozen=True)
class Execution:
    """The results of the statements before the first failure, and that failure."""

    results: list[Result]
    failure: Failure | None

    @property
    def unmodified_results(self) -> list[Result]:
        """The results that precede the script's first change to a row."""
        results = []
        for result in self.results:
            if result.changed_row_count:
                break
            results.append(result)
        return results


EXECUTIONS_ADAPTER = TypeAdapter(list[Execution])


async def execute_statements(
    statements: Sequence[Statement], setup_scripts: Sequence[str]
) -> list[Execution]:
    """Run `statements` once per trusted setup script, each time on a new copy."""
    request = {"statements": [item.text for item in statements], "setup_scripts": setup_scripts}
    payload = json.dumps(request).encode() + b"\n" + await asyncio.to_thread(build_image)
    timed_out = [Execution([], Failure(TIMEOUT_MESSAGE))] * len(setup_scripts)
    # The empty environment keeps the server's secrets out of the process.
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-I", "-S", worker.__file__),
        stdin=asyncio.subprocess.PIPE,
        stdout=asyncio.subprocess.PIPE,
        env={},
    )
    try:
        async with asyncio.timeout(PROCESS_TIMEOUT_SECONDS):
            output, _ = await process.communicate(payload)
    except TimeoutError:
        return timed_out
    finally:
        if process.returncode is None:
            process.kill()
            await process.wait()
    if process.returncode == -signal.SIGPROF:
        return timed_out
    if process.returncode:
        raise RuntimeError(f"the SQL worker exited with status {process.returncode}")
    return EXECUTIONS_ADAPTER.validate_json(output)
