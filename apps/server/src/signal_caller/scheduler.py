"""The periodic jobs. They run in one process of their own, never in the API's workers."""

import logging
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path

from apscheduler.schedulers.blocking import BlockingScheduler
from apscheduler.triggers.cron import CronTrigger
from sqlalchemy import Engine, select
from sqlalchemy.orm import Session, sessionmaker

from signal_caller.auth.codes import delete_expired_codes
from signal_caller.billing.cancellations import retry_cancellations
from signal_caller.billing.renewals import check_due_subscriptions
from signal_caller.billing.store_verifiers import create_store_verifiers
from signal_caller.config import SchedulerSettings
from signal_caller.database import create_database_engine
from signal_caller.dataset.models import DatasetVersion
from signal_caller.importer.errors import DatasetImportError
from signal_caller.importer.report import format_report
from signal_caller.importer.service import import_dataset
from signal_caller.saved.retention import delete_expired_items
from signal_caller.usage.limits import EASTERN_TIME
from signal_caller.usage.quota import delete_expired_idempotency_keys

logger = logging.getLogger(__name__)


def create_scheduler(settings: SchedulerSettings, engine: Engine) -> BlockingScheduler:
    # A job that is late, as after a suspended machine, runs once however late it is.
    job_defaults = {"coalesce": True, "misfire_grace_time": None}
    scheduler = BlockingScheduler(timezone=EASTERN_TIME, job_defaults=job_defaults)

    def add_job(job_id: str, crontab: str, job: Callable[[], object]) -> None:
        scheduler.add_job(
            job, CronTrigger.from_crontab(crontab, EASTERN_TIME), id=job_id, name=job_id
        )

    def add_session_job(job_id: str, crontab: str, job: Callable[[Session], object]) -> None:
        add_job(job_id, crontab, lambda: _run_with_session(engine, job))

    add_job(
        "import_dataset",
        settings.import_schedule,
        lambda: _run_import(engine, settings.dataset_directory),
    )
    add_session_job("delete_idempotency_keys", "10 4 * * *", delete_expired_idempotency_keys)
    add_session_job("delete_sign_in_codes", "20 * * * *", delete_expired_codes)
    add_session_job("delete_saved_items", "30 4 * * *", delete_expired_items)

    billing_arguments = (sessionmaker(engine), create_store_verifiers(settings))
    add_job("check_subscriptions", "* * * * *", lambda: check_due_subscriptions(*billing_arguments))
    add_job("retry_cancellations", "*/5 * * * *", lambda: retry_cancellations(*billing_arguments))
    return scheduler


def run_until_interrupted(settings: SchedulerSettings) -> None:
    """Run the jobs. On `KeyboardInterrupt`, let a running job finish and return."""
    engine = create_database_engine(settings.database_url)
    # An unreachable or unmigrated database fails here, not days later in the first job.
    with Session(engine) as session:
        imported_at = session.scalar(select(DatasetVersion.imported_at))
    scheduler = create_scheduler(settings, engine)
    with suppress(KeyboardInterrupt):
        logger.info(
            "Importing %s on the schedule %r (%s). Last import: %s.",
            settings.dataset_directory,
            settings.import_schedule,
            EASTERN_TIME,
            imported_at or "never",
        )
        scheduler.start()
    if scheduler.running:
        scheduler.shutdown()


def _run_with_session(engine: Engine, job: Callable[[Session], object]) -> None:
    with Session(engine) as session:
        job(session)


def _run_import(engine: Engine, directory: Path) -> None:
    try:
        report = import_dataset(engine, directory)
    except DatasetImportError as error:
        logger.error("Import failed, and the dataset is unchanged: %s", error)
    else:
        logger.info("Import finished.\n%s", format_report(report))
