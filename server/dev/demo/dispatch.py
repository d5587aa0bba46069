from datetime import timedelta
from uuid import uuid4

from dev.demo.dates import get_local_time
from dev.demo.jobs import create_demo_job
from plenum.accounts.models import User
from plenum.equipment.hours import record_reading
from plenum.equipment.models import Equipment, HoursReading, ReadingSource
from plenum.jobs.models import JobStatus, JobType
from plenum.reports.drafts import create_draft


def seed_dispatch() -> None:
    """Add one job in each remaining state, and an hours correction."""
    engineer = User.objects.get(name="Sneha Joshi")
    create_demo_job(
        equipment=Equipment.objects.get(serial_no="VS11-30904"),
        engineer=engineer,
        job_type=JobType.AUDIT,
        scheduled_at=get_local_time(-4, 11),
        description="Air audit. The plant is shut for its annual maintenance.",
        status=JobStatus.CANCELLED,
    )
    seed_started_job(engineer)
    seed_follow_up_job(engineer)
    seed_hours_correction()


def seed_started_job(engineer: User) -> None:
    job = create_demo_job(
        equipment=Equipment.objects.get(serial_no="VS22-10918"),
        engineer=engineer,
        job_type=JobType.BREAKDOWN,
        scheduled_at=get_local_time(0, 9),
        description="Oil carry-over into the paint line.",
        status=JobStatus.IN_PROGRESS,
    )
    create_draft(job, engineer, id=uuid4(), started_at=job.scheduled_at, lat=None, lng=None)


def seed_follow_up_job(engineer: User) -> None:
    equipment = Equipment.objects.get(serial_no="VS22-10702")
    job = create_demo_job(
        equipment=equipment,
        engineer=engineer,
        job_type=JobType.AUDIT,
        scheduled_at=get_local_time(5, 14),
        description="Measure the separator pressure drop again under full load.",
    )
    job.follow_up_report = equipment.reports.latest("submitted_at")
    job.save(update_fields=["follow_up_report"])


def seed_hours_correction() -> None:
    equipment = Equipment.objects.get(serial_no="VS37-00655")
    record_reading(
        HoursReading(
            equipment=equipment,
            previous_hours=equipment.running_hours,
            running_hours=equipment.running_hours - 90,
            recorded_at=equipment.hours_recorded_at + timedelta(hours=1),
            source=ReadingSource.CORRECTION,
            reason="Typing mistake in a report. Checked against the controller photo.",
            author_name="Priya Nair",
        )
    )
