import tempfile
from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest
import time_machine
from starlette.responses import JSONResponse, PlainTextResponse

from glowbug.speech import service
from glowbug.speech.audio import SAMPLE_RATE, encode_wav
from tests.support.http import get_error

# "What is the difference between a test case and a checklist?", synthesized by Flite's slt voice.
SPEECH = (Path(__file__).parent / "spoken-question.m4a").read_bytes()


def build_tone(seconds, amplitude=8000):
    return encode_wav(amplitude.to_bytes(2, "little") * SAMPLE_RATE * seconds)


async def upload_recording(client, recording):
    return await client.post("/v1/transcriptions", files={"recording": ("a.m4a", recording)})


async def request_transcript(client, recording):
    """The in-process transport returns after the background task has finished."""
    response = await upload_recording(client, recording)
    assert response.status_code == 202, response.text
    return (await client.get(f"/v1/transcriptions/{response.json()['id']}")).json()


@pytest.fixture
def speech_server(model_server, settings):
    settings.transcription_url = model_server.url
    model_server.response = JSONResponse({"text": " What is JSON?\n"})
    return model_server


async def test_anonymous_caller_is_refused(anonymous_client):
    assert (await upload_recording(anonymous_client, SPEECH)).status_code == 401


async def test_built_in_recognizer_transcribes_m4a_speech(client):
    transcription = await request_transcript(client, SPEECH)

    assert transcription["text"].startswith("What is the difference between a test case")


@pytest.mark.parametrize(
    ("recording", "error_code"),
    [
        pytest.param(build_tone(2, amplitude=0), "recording_silent", id="silent"),
        pytest.param(SPEECH[:2000], "recording_unreadable", id="truncated"),
        pytest.param(b"", "recording_unreadable", id="empty"),
        pytest.param(build_tone(65), "recording_too_long", id="65 s in 2 MB"),
    ],
)
async def test_unusable_recording_names_the_cause(client, recording, error_code):
    assert (await request_transcript(client, recording))["errorCode"] == error_code


async def test_upload_over_five_megabytes_is_refused(client):
    response = await upload_recording(client, bytes(5 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "payload_too_large")


async def test_configured_server_transcribes_a_wav_file(client, speech_server):
    transcription = await request_transcript(client, SPEECH)

    [request] = speech_server.requests
    assert request.url.path == "/v1/audio/transcriptions"
    assert b"WAVEfmt" in await request.body()
    assert transcription["text"] == "What is JSON?"


async def test_blank_audio_marker_counts_as_silence(client, speech_server):
    speech_server.response = JSONResponse({"text": " [BLANK_AUDIO]\n"})

    assert (await request_transcript(client, SPEECH))["errorCode"] == "recording_silent"


async def test_failing_server_falls_back_to_built_in_recognizer(client, speech_server):
    speech_server.response = PlainTextResponse("Loading model", 503)

    assert "test case" in (await request_transcript(client, SPEECH))["text"]


async def test_recording_is_deleted(client, speech_server, tmp_path, monkeypatch):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))

    await request_transcript(client, SPEECH)

    assert list(tmp_path.iterdir()) == []


async def test_other_account_cannot_read_a_transcript(client, other_client, speech_server):
    transcription = await request_transcript(client, SPEECH)

    response = await other_client.get(f"/v1/transcriptions/{transcription['id']}")

    assert get_error(response) == (404, "not_found")


async def test_job_of_a_stopped_worker_is_reported_as_failed(client, database, user):
    async with database.begin_session() as session:
        transcription = await service.create_transcription(session, user.id)

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=3)):
        response = await client.get(f"/v1/transcriptions/{transcription.id}")

    assert response.json()["errorCode"] == "transcription_failed"


async def test_expired_transcript_is_deleted(client, database, speech_server):
    transcription = await request_transcript(client, SPEECH)

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=11)):
        async with database.begin_session() as session:
            await service.delete_expired_transcriptions(session)

    assert (await client.get(f"/v1/transcriptions/{transcription['id']}")).status_code == 404
