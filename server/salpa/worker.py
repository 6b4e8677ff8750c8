"""Production entry point of the periodic jobs: `celery --app salpa.worker worker --beat`."""

import asyncio

from celery import Celery, signals

from salpa.context import ServerContext
from salpa.core.logs import configure_logging
from salpa.core.settings import WorkerSettings, load_settings
from salpa.jobs import JOBS, Job
from salpa.services import create_services

JOBS_BY_NAME = {job.name: job for job in JOBS}
JOB_TIMEOUT_SECONDS = 600

settings = load_settings(WorkerSettings)
app = Celery("salpa", broker=settings.redis_url)
app.conf.broker_transport_options = {"global_keyprefix": settings.redis_key_prefix}


@signals.setup_logging.connect
def configure_worker_logging(**_arguments: object) -> None:
    configure_logging()


async def run_with_new_context(job: Job) -> None:
    # Database connections belong to one event loop, and each task runs its own.
    context = ServerContext(settings, create_services(settings))
    try:
        await job.function(context)
    finally:
        await context.engine.dispose()


@app.task(ignore_result=True, time_limit=JOB_TIMEOUT_SECONDS)
def run_job(job_name: str) -> None:
    asyncio.run(run_with_new_context(JOBS_BY_NAME[job_name]))


app.conf.beat_schedule = {
    job.name: {
        "task": run_job.name,
        "args": [job.name],
        "schedule": job.interval,
        # The next run does the same work, so runs queued during an outage are dropped.
        "options": {"expires": job.interval.total_seconds()},
    }
    for job in JOBS
}
