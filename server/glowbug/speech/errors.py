"""Why a recording has no transcript."""

from typing import Literal

TranscriptionErrorCode = Literal[
    "recording_silent", "recording_too_long", "recording_unreadable", "transcription_failed"
]


class TranscriptionError(Exception):
    def __init__(self, code: TranscriptionErrorCode) -> None:
        # Passing `code` to the base class lets the exception be pickled across processes.
        super().__init__(code)
        self.code = code
