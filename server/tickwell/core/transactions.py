import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Concatenate, ParamSpec, TypeVar

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from tickwell.core.database import POOL_SIZE

Params = ParamSpec("Params")
ResultT = TypeVar("ResultT")


class Database:
    """The API process's connections, for use on the event loop."""

    def __init__(self, engine: Engine) -> None:
        self.engine = engine
        self.snapshot_engine = engine.execution_options(isolation_level="REPEATABLE READ")
        # Requests wait for a connection on the event loop. Waiting in the thread pool would use up
        # the threads that the connections' holders need to finish, and deadlock under load.
        self.semaphore = asyncio.Semaphore(POOL_SIZE)

    @asynccontextmanager
    async def open_transaction(self, *, reads_snapshot: bool = False) -> AsyncIterator[Session]:
        session = Session(self.snapshot_engine if reads_snapshot else self.engine)
        async with self.semaphore:
            try:
                yield session
                await run_in_threadpool(session.commit)
            except BaseException:
                await run_in_threadpool(session.close)
                raise

    async def run_transaction(
        self,
        function: Callable[Concatenate[Session, Params], ResultT],
        *args: Params.args,
        **kwargs: Params.kwargs,
    ) -> ResultT:
        """Call `function` in a transaction of its own, in the thread pool."""
        return await self.run_on_engine(
            self.engine, lambda session: function(session, *args, **kwargs)
        )

    async def run_on_engine(
        self, engine: Engine, function: Callable[[Session], ResultT]
    ) -> ResultT:
        def call_function() -> ResultT:
            with Session(engine, expire_on_commit=False) as session:
                result = function(session)
                session.commit()
                return result

        async with self.semaphore:
            return await run_in_threadpool(call_function)
