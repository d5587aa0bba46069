from plenum.back_office.staff import update_staff_member
from plenum.jobs.announcements import announce_created_jobs
from plenum.notifications.models import Notification
from tests.factories import (
    EngineerFactory,
    JobFactory,
)
from tests.notifications.helpers import (
    get_inbox,
)
from tests.queries.helpers import EquipmentQueryFactory, post_query


def test_query_about_down_equipment_is_urgent():
    query = EquipmentQueryFactory(equipment__status="down")

    post_query(query.author, subject="No air", equipmentId=query.equipment_id)

    assert get_inbox(query.customer.created_by)[0]["title"] == "Urgent: No air"


def test_job_batch_sends_one_notification_per_engineer():
    engineer = EngineerFactory()
    single_job = JobFactory()

    announce_created_jobs(
        jobs=[*JobFactory.create_batch(3, engineer=engineer), single_job, JobFactory(engineer=None)]
    )

    assert sorted(Notification.objects.values_list("title", "recipient_id")) == [
        ("3 jobs are assigned to you", engineer.id),
        (f"Job {single_job.number} is assigned to you", single_job.engineer_id),
    ]


def test_deactivation_sends_coordinator_one_notification():
    engineer = EngineerFactory()
    job, _ = JobFactory.create_batch(2, engineer=engineer)
    engineer.is_active = False

    update_staff_member(member=engineer)

    assert [row["title"] for row in get_inbox(job.created_by)] == ["2 jobs need a new engineer"]
