from plenum.accounts.audiences import filter_by_role
from plenum.core.identity import assume_system_role
from plenum.core.live_events import Topic, publish_event
from plenum.core.roles import Role
from plenum.equipment.models import Equipment
from plenum.jobs.announcements import describe_equipment, find_equipment_readers
from plenum.notifications.models import NotificationKind, SubjectType
from plenum.notifications.services import (
    NotificationContent,
    build_notification,
    save_notifications,
)
from plenum.reports.models import ServiceReport


@assume_system_role()
def announce_submission(*, report: ServiceReport, equipment: Equipment) -> None:
    equipment_readers = find_equipment_readers(equipment)
    readers = [
        user for user in equipment_readers if user.role != Role.CUSTOMER or user.is_link_confirmed
    ]
    publish_event(equipment_readers, Topic.EQUIPMENT, equipment.id)
    publish_event(readers, Topic.REPORTS, report.id)

    content = build_submission_content(report, equipment)
    coordinators = filter_by_role(readers, Role.COORDINATOR)
    members = filter_by_role(readers, Role.CUSTOMER)
    save_notifications(
        [build_notification(user, content) for user in coordinators]
        # The company's users are emailed the PDF instead.
        + [build_notification(user, content, should_email=False) for user in members]
    )


def build_submission_content(report: ServiceReport, equipment: Equipment) -> NotificationContent:
    return NotificationContent(
        kind=NotificationKind.REPORT_SUBMITTED,
        subject_type=SubjectType.REPORT,
        subject_id=report.id,
        title=f"Report {report.number} is ready",
        body=(
            f"{report.get_job_type_display()} by {report.engineer_name}\n"
            f"{describe_equipment(equipment)}"
        ),
    )
