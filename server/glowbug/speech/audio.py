"""Decodes a recording to the format that speech recognizers take: 16 kHz mono 16-bit PCM."""

import io
import wave
from array import array
from pathlib import Path

import av

from glowbug.speech.errors import TranscriptionError

SAMPLE_RATE = 16_000
SAMPLE_BYTES = 2
MAX_RECORDING_SECONDS = 60
# A recorder that is stopped at the limit writes a few more frames.
MAX_SAMPLE_COUNT = (MAX_RECORDING_SECONDS + 2) * SAMPLE_RATE
# About -40 dBFS.
MIN_SPEECH_AMPLITUDE = 330
# FFmpeg's playlist formats open other files and URLs, so only these demuxers may run.
DEMUXER_OPTIONS = {"format_whitelist": "mov,matroska,wav"}


def decode_recording(path: Path) -> bytes:
    samples = array("h")
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    try:
        with av.open(str(path), options=DEMUXER_OPTIONS) as container:
            if not container.streams.audio:
                raise TranscriptionError("recording_unreadable")
            for source_frame in container.decode(audio=0):
                for frame in resampler.resample(source_frame):
                    # A plane is padded beyond its samples.
                    samples.frombytes(bytes(frame.planes[0])[: frame.samples * SAMPLE_BYTES])
                if len(samples) > MAX_SAMPLE_COUNT:
                    raise TranscriptionError("recording_too_long")
    except (av.FFmpegError, ValueError) as error:
        raise TranscriptionError("recording_unreadable") from error
    if max(samples, default=0) < MIN_SPEECH_AMPLITUDE:
        raise TranscriptionError("recording_silent")
    return samples.tobytes()


def encode_wav(pcm: bytes) -> bytes:
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(SAMPLE_BYTES)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(pcm)
    return buffer.getvalue()
