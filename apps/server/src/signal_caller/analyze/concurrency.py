"""Bounds the CPU and memory that analyses take in one process, so other requests keep answering."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import FastAPI
from threadpoolctl import threadpool_limits

from signal_caller.analyze.errors import ServerBusyError
from signal_caller.analyze.question import AnalysisQuestion

QUEUE_TIMEOUT_SECONDS = 10

# A position group can take hundreds of megabytes. One player's analysis never waits behind it.
POSITION_GROUP_SEMAPHORE = anyio.Semaphore(1)
PLAYER_SEMAPHORE = anyio.Semaphore(2)


@asynccontextmanager
async def configure_process(_: FastAPI) -> AsyncIterator[None]:
    # Loading many rows triggers full collections, which would rescan every imported library while
    # holding the GIL.
    gc.freeze()
    # By default one fit occupies every core with BLAS threads.
    with threadpool_limits(limits=1):
        yield


@asynccontextmanager
async def acquire_analysis_slot(question: AnalysisQuestion) -> AsyncIterator[None]:
    """Wait on the event loop, which holds neither a worker thread nor a database connection."""
    semaphore = PLAYER_SEMAPHORE if question.player else POSITION_GROUP_SEMAPHORE
    try:
        with anyio.fail_after(QUEUE_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError:
        message = f"No analysis slot became free within {QUEUE_TIMEOUT_SECONDS} seconds."
        raise ServerBusyError(message) from None
    try:
        yield
    finally:
        semaphore.release()
