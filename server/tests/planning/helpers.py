from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from tests.factories import DraftFactory, EquipmentFactory
from tests.reports.helpers import submit_draft


def create_due_equipment(due_in_days=0, **overrides):
    next_service_date = timezone.localdate() + timedelta(days=due_in_days)
    return EquipmentFactory(next_service_date=next_service_date, **overrides)


def submit_visit(equipment, *, pressure=7.5, result="ok", days_ago=0, **overrides):
    """Submit a report through the API. The allowed pressure is 6 to 10 bar."""
    draft = DraftFactory(job__equipment=equipment)
    fields = {
        "parameters": [{"key": "discharge_pressure", "value": pressure}],
        "checklist": [{"key": "air_filter", "result": result, "comment": "Torn."}],
        "submittedAt": timezone.now() - timedelta(days=days_ago),
    }
    response = submit_draft(draft, **fields | overrides)
    assert response.status_code == 200, response.content
    return draft


def list_findings(client, **parameters):
    return client.get("/planning/findings", parameters).json()["results"]


def build_dismissal(findings, **overrides):
    return {
        "id": uuid4(),
        "equipmentId": findings["equipment"]["id"],
        "reportId": findings["reportId"],
        "downSince": findings["downSince"],
        "note": "The customer repairs it.",
        **overrides,
    }
