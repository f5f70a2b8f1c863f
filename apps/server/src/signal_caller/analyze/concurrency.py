"""Bounds the CPU and memory that analyses take in one process, so other requests keep answering."""

import gc
from collections.abc import AsyncIterator, Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from typing import TypeVar

import anyio
from fastapi import FastAPI
from threadpoolctl import threadpool_limits

from signal_caller.analyze.errors import ServerBusyError
from signal_caller.analyze.question import AnalysisQuestion

QUEUE_TIMEOUT_SECONDS = 10

Result = TypeVar("Result")


class AnalysisPool:
    """Runs up to `size` analyses at a time, on threads of its own.

    Allocators keep freed memory for each thread, so on the shared threads it would add up.
    """

    def __init__(self, size: int) -> None:
        self._semaphore = anyio.Semaphore(size)
        self._executor = ThreadPoolExecutor(size, thread_name_prefix="analysis")

    @asynccontextmanager
    async def acquire_slot(self) -> AsyncIterator[None]:
        """Wait on the event loop, which holds neither a thread nor a database connection."""
        try:
            with anyio.fail_after(QUEUE_TIMEOUT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError:
            message = f"No analysis slot became free within {QUEUE_TIMEOUT_SECONDS} seconds."
            raise ServerBusyError(message) from None
        try:
            yield
        finally:
            self._semaphore.release()

    async def run_in_thread(self, function: Callable[[], Result]) -> Result:
        # `run_sync` defers cancellation, so a disconnect frees the slot only when `function` ends.
        return await anyio.to_thread.run_sync(lambda: self._executor.submit(function).result())


# A position group can take hundreds of megabytes. One player's analysis never waits behind it.
POSITION_GROUP_POOL = AnalysisPool(1)
PLAYER_POOL = AnalysisPool(2)


def get_analysis_pool(question: AnalysisQuestion) -> AnalysisPool:
    return PLAYER_POOL if question.player else POSITION_GROUP_POOL


@asynccontextmanager
async def configure_process(_: FastAPI) -> AsyncIterator[None]:
    # Loading many rows triggers full collections, which would rescan every imported library while
    # holding the GIL.
    gc.freeze()
    # By default one fit occupies every core with BLAS threads.
    with threadpool_limits(limits=1):
        yield
