from datetime import datetime, timedelta

from django.utils import timezone

from dev.demo.dates import get_local_time
from plenum.accounts.models import User
from plenum.core.roles import Role
from plenum.equipment.models import Equipment, EquipmentStatus
from plenum.jobs.models import OPEN_JOB_STATUSES, Job, JobStatus, JobType
from plenum.jobs.services import build_related_fields

VISIT_DURATION = timedelta(hours=2)

# Serial number, type, (day offset, hour, minute), engineer, description.
OPEN_JOBS = [
    (
        "VS37-00917",
        JobType.BREAKDOWN,
        (-1, 15, 0),
        "Arjun Kale",
        "Trips on high temperature after 20 minutes on load.",
    ),
    (
        "VS22-10482",
        JobType.PREVENTIVE,
        (0, 10, 30),
        "Arjun Kale",
        "Quarterly service. Carry an oil filter and 10 litres of oil.",
    ),
    (
        "VS22-10611",
        JobType.AUDIT,
        (0, 14, 0),
        "Arjun Kale",
        "Air audit before the new packing line starts.",
    ),
    (
        "VP5-22031",
        JobType.BREAKDOWN,
        (0, 16, 30),
        "Arjun Kale",
        "Does not build pressure above 6 bar.",
    ),
    (
        "VD150-00108",
        JobType.PREVENTIVE,
        (1, 9, 30),
        "Arjun Kale",
        "Gowning is required; report to the main gate.",
    ),
    (
        "VS11-31215",
        JobType.INSTALLATION,
        (3, 11, 0),
        "Arjun Kale",
        "Recommission after the move to the new paint booth.",
    ),
    ("VS37-01004", JobType.PREVENTIVE, (0, 11, 0), "Imran Shaikh", "Quarterly service."),
    (
        "VR100-05266",
        JobType.BREAKDOWN,
        (1, 10, 0),
        "Imran Shaikh",
        "Water in the air line at the moulding machines.",
    ),
    ("VS22-10845", JobType.PREVENTIVE, (2, 10, 0), "Sneha Joshi", "Quarterly service."),
    ("VP10-40302", JobType.PREVENTIVE, (2, 15, 0), "", "Quarterly service."),
    ("VS37-01133", JobType.AUDIT, (4, 10, 30), "", "Leak survey requested by the works manager."),
]

STATUS_BY_SERIAL_NUMBER = {
    "VP5-22031": EquipmentStatus.DOWN,
    "VS37-00917": EquipmentStatus.DOWN,
    "VR100-05266": EquipmentStatus.UNDER_SERVICE,
    "VP5-22574": EquipmentStatus.DECOMMISSIONED,
}


def seed_open_jobs() -> None:
    for serial_no, job_type, local_time, engineer_name, description in OPEN_JOBS:
        create_demo_job(
            equipment=Equipment.objects.get(serial_no=serial_no),
            engineer=User.objects.get(name=engineer_name) if engineer_name else None,
            job_type=job_type,
            scheduled_at=get_local_time(*local_time),
            description=description,
        )
    for serial_no, status in STATUS_BY_SERIAL_NUMBER.items():
        Equipment.objects.filter(serial_no=serial_no).update(status=status)


def create_demo_job(
    *,
    equipment: Equipment,
    engineer: User | None,
    job_type: JobType,
    scheduled_at: datetime,
    description: str = "",
    status: JobStatus = JobStatus.ASSIGNED,
) -> Job:
    """Insert a backdated job without the side effects of the dispatch service."""
    visit_end = min(scheduled_at + VISIT_DURATION, timezone.now())
    return Job.objects.create(
        **build_related_fields(equipment, engineer),
        type=job_type,
        status=status,
        scheduled_at=scheduled_at,
        description=description,
        created_by=User.objects.filter(role=Role.COORDINATOR).earliest("created_at"),
        created_at=min(scheduled_at, timezone.now()) - timedelta(days=2),
        closed_at=None if status in OPEN_JOB_STATUSES else visit_end,
    )
