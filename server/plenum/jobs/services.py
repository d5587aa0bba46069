from datetime import datetime
from uuid import UUID

from plenum.accounts.models import User
from plenum.core.errors import InvalidInputError
from plenum.core.roles import Role
from plenum.equipment.models import Equipment, EquipmentStatus
from plenum.jobs.models import Job, JobStatus


def create_job(
    *,
    coordinator: User,
    equipment_id: UUID,
    type: str,
    scheduled_at: datetime,
    engineer_id: UUID | None,
    description: str,
) -> Job:
    equipment = lock_serviceable_equipment(equipment_id)
    engineer = get_engineer(engineer_id) if engineer_id else None
    return Job.objects.create(
        equipment=equipment,
        customer_id=equipment.customer_id,
        type=type,
        scheduled_at=scheduled_at,
        description=description,
        engineer=engineer,
        engineer_name=engineer.name if engineer else "",
        parameter_template_id=equipment.product.parameter_template_id,
        checklist_template_id=equipment.product.checklist_template_id,
        created_by=coordinator,
    )


def set_job_status(job: Job, status: JobStatus) -> None:
    job.status = status
    job.save(update_fields=["status"])


def get_engineer(engineer_id: UUID) -> User:
    engineers = User.objects.filter(role=Role.SERVICE_ENGINEER, is_active=True)
    engineer = engineers.filter(id=engineer_id).first()
    if engineer is None:
        raise InvalidInputError(
            "unknown_engineer", "Choose an active service engineer.", field="engineerId"
        )
    return engineer


def lock_serviceable_equipment(equipment_id: UUID) -> Equipment:
    equipment = Equipment.objects.select_for_update(no_key=True).filter(id=equipment_id).first()
    if equipment is None:
        raise InvalidInputError("unknown_equipment", "Choose a unit.", field="equipmentId")
    if equipment.status == EquipmentStatus.DECOMMISSIONED:
        raise InvalidInputError(
            "equipment_decommissioned",
            "This unit is decommissioned and takes no new jobs.",
            field="equipmentId",
        )
    return equipment
