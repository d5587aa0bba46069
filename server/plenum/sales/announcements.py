from uuid import UUID

from django.db.models import Q

from plenum.accounts.audiences import IS_COORDINATOR, find_active_users
from plenum.core.identity import assume_system_role
from plenum.core.live_events import Topic, publish_event


@assume_system_role()
def announce_meeting_change(*, meeting_id: UUID, sales_engineer_id: UUID) -> None:
    """Publish a change to the meeting or to one of its enquiries."""
    readers = find_active_users(IS_COORDINATOR | Q(id=sales_engineer_id))
    publish_event(readers, Topic.SALES, meeting_id)
