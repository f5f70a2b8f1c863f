"""The type of a setting that holds a schedule."""

from typing import Annotated

from apscheduler.triggers.cron import CronTrigger
from pydantic import AfterValidator


def _validate_crontab(expression: str) -> str:
    CronTrigger.from_crontab(expression, "UTC")
    # APScheduler counts weekdays from Monday and cron from Sunday, so a number would be misread.
    if any(character.isdigit() for character in expression.split()[-1]):
        raise ValueError("write the day of the week by name, as in '0 9 * * tue,thu'")
    return expression


Crontab = Annotated[str, AfterValidator(_validate_crontab)]
