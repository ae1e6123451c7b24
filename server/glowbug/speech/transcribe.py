"""Turns a recording into text, with the configured server or the built-in recognizer."""

import logging
import re
from pathlib import Path

from anyio import to_process
from pydantic import BaseModel

from glowbug.core.model_server import ModelServer, ModelServerError
from glowbug.core.settings import Settings
from glowbug.core.text import UNSTORABLE_CHARACTER
from glowbug.speech.audio import decode_recording, encode_wav
from glowbug.speech.errors import TranscriptionError
from glowbug.speech.sphinx import recognize_speech

SERVER_TIMEOUT_SECONDS = 30
# Speech servers describe sounds in brackets: [BLANK_AUDIO], [MUSIC].
SOUND_ANNOTATION = re.compile(r"\[[^\]]*\]")

logger = logging.getLogger(__name__)


class _ServerTranscript(BaseModel):
    text: str


async def transcribe_recording(settings: Settings, path: Path) -> str:
    """Return the transcript of the audio file at `path`, or raise `TranscriptionError`."""
    pcm = await to_process.run_sync(decode_recording, path, cancellable=True)
    text = await _request_transcript(settings, pcm)
    if text is None:
        text = await to_process.run_sync(recognize_speech, pcm, cancellable=True)
    if not text:
        raise TranscriptionError("recording_silent")
    return text


async def _request_transcript(settings: Settings, pcm: bytes) -> str | None:
    """Return None if no server is configured or it fails."""
    if settings.transcription_url is None:
        return None
    server = ModelServer(settings.transcription_url, settings.transcription_api_key)
    fields = {"language": "en", "response_format": "json"}
    if settings.transcription_model_name:
        fields["model"] = settings.transcription_model_name
    try:
        transcript = await server.post(
            "audio/transcriptions",
            _ServerTranscript,
            SERVER_TIMEOUT_SECONDS,
            data=fields,
            files={"file": ("recording.wav", encode_wav(pcm), "audio/wav")},
        )
    except ModelServerError as error:
        logger.warning("Using the built-in recognizer: %s", str(error))
        return None
    text = UNSTORABLE_CHARACTER.sub("", SOUND_ANNOTATION.sub("", transcript.text))
    return " ".join(text.split())
