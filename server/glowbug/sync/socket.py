"""The WebSocket that tells an open device when to pull."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from glowbug.accounts.errors import AUTHENTICATION_ERRORS, UnauthorizedError
from glowbug.accounts.sessions import AuthenticatedUser, authenticate_token, decode_session_token
from glowbug.core.database import Database
from glowbug.core.error_handlers import is_database_unavailable
from glowbug.core.notifications import NotificationListener
from glowbug.core.settings import Settings
from glowbug.sync.schemas import SocketAnnouncement, SocketAuthentication

UNAUTHORIZED_CLOSE_CODE = 4401
POLICY_VIOLATION_CLOSE_CODE = 1008
AUTHENTICATION_TIMEOUT_SECONDS = 10
DATABASE_RETRY_DELAY_SECONDS = 1


class SyncSocket:
    def __init__(self, websocket: WebSocket) -> None:
        self._websocket = websocket
        self._database: Database = websocket.app.state.database
        self._settings: Settings = websocket.app.state.settings
        self._listener: NotificationListener = websocket.app.state.notification_listener

    async def serve(self) -> None:
        await self._websocket.accept()
        with suppress(WebSocketDisconnect):
            try:
                await self._announce_until_disconnected(await self._receive_token())
            except AUTHENTICATION_ERRORS as error:
                await self._websocket.close(UNAUTHORIZED_CLOSE_CODE, error.code)
            except TimeoutError:
                # Not 4401: a slow network must not sign the learner out.
                await self._websocket.close(POLICY_VIOLATION_CLOSE_CODE, "authentication_timeout")

    async def _receive_token(self) -> str:
        message = await asyncio.wait_for(self._websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        try:
            return SocketAuthentication.model_validate_json(message.get("text") or "").token
        except ValidationError as error:
            raise UnauthorizedError from error

    async def _announce_until_disconnected(self, token: str) -> None:
        tasks = [
            asyncio.create_task(self._announce_versions(token)),
            asyncio.create_task(self._wait_for_disconnect()),
        ]
        try:
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        finally:
            for task in tasks:
                task.cancel()
        await asyncio.gather(*finished_tasks)

    async def _wait_for_disconnect(self) -> None:
        while (await self._websocket.receive())["type"] != "websocket.disconnect":
            pass

    async def _announce_versions(self, token: str) -> None:
        user_id, _ = decode_session_token(self._settings, token)
        announced_version = None
        # Subscribing before the first read leaves no gap in which a write goes unannounced.
        with self._listener.subscribe(user_id) as account_changed:
            while True:
                account_changed.clear()
                user = await self._authenticate_with_retry(token)
                if user.sync_version != announced_version:
                    announced_version = user.sync_version
                    announcement = SocketAnnouncement(version=announced_version)
                    await self._websocket.send_text(announcement.model_dump_json())
                await account_changed.wait()

    async def _authenticate_with_retry(self, token: str) -> AuthenticatedUser:
        """Wait out a database outage, so that devices do not all reconnect at once."""
        while True:
            try:
                return await authenticate_token(self._database, self._settings, token)
            except Exception as error:
                if not is_database_unavailable(error):
                    raise
            await asyncio.sleep(DATABASE_RETRY_DELAY_SECONDS)
