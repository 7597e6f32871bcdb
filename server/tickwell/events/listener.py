"""Relays PostgreSQL notifications, from any process, to this process's WebSockets."""

import asyncio
import logging
from uuid import UUID

import psycopg

from tickwell.access.channels import CHANGE_CHANNEL, REVOCATION_CHANNEL
from tickwell.events.hub import EventHub

RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


async def relay_notifications(hub: EventHub, database_url: str) -> None:
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:
        await connection.execute(f"LISTEN {CHANGE_CHANNEL}; LISTEN {REVOCATION_CHANNEL}")
        # Notifications sent while this process was not listening are lost.
        await hub.close_revoked_sockets()
        await hub.notify_all_users()
        async for notification in connection.notifies():
            if notification.channel == REVOCATION_CHANNEL:
                await hub.close_revoked_sockets()
            else:
                org_id, revision, sender_id = notification.payload.split(" ")
                await hub.notify_audience(
                    UUID(org_id), int(revision), UUID(sender_id) if sender_id else None
                )


async def run_listener(hub: EventHub, database_url: str) -> None:
    while True:
        try:
            await relay_notifications(hub, database_url)
        except Exception:
            # Whatever broke this connection, such as a restart, has broken the pool's too.
            hub.database.engine.dispose()
            logger.exception("The notification listener failed and will reconnect")
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
