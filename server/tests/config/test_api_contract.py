"""The field names that released apps depend on. A response may gain fields, but not lose one."""

import pytest

from tests.api import authenticate_client
from tests.factories import (
    ChecklistTemplateFactory,
    ContactFactory,
    CustomerFactory,
    DraftFactory,
    EquipmentFactory,
    JobFactory,
    ParameterTemplateFactory,
    ProductFactory,
    ReportFactory,
    SiteFactory,
    UserFactory,
)
from tests.queries.helpers import QueryFactory
from tests.reports.helpers import submit_draft, upload_file
from tests.sales.factories import EnquiryFactory, MeetingFactory

ENTITIES_BY_COLLECTION = {
    "onboarding": (
        UserFactory,
        "authSubject name mobile email role customerId onboardingStatus rejectReason createdAt",
    ),
    "customers": (CustomerFactory, "companyName taxId verified createdBy createdAt sites contacts"),
    "sites": (SiteFactory, "customerId label address lat lng"),
    "products": (
        ProductFactory,
        "model category specs photoUrl parameterTemplateId checklistTemplateId active",
    ),
    "parameter-templates": (ParameterTemplateFactory, "items"),
    "checklist-templates": (ChecklistTemplateFactory, "items"),
    "equipment": (
        EquipmentFactory,
        "customerId siteId productId serialNo installDate runningHours status nextServiceDate"
        " notes",
    ),
    "jobs": (
        JobFactory,
        "equipmentId type scheduledAt engineerId status createdBy parameterTemplateId"
        " checklistTemplateId",
    ),
    "reports": (
        ReportFactory,
        "jobId equipmentId engineerId parameters checklist workDone partsReplaced runningHours"
        " customerRepName signatureFileId status startedAt submittedAt lat lng",
    ),
    "queries": (QueryFactory, "authorId customerId productId equipmentId subject status createdAt"),
    "meetings": (
        MeetingFactory,
        "salesEngineerId companyName customerId contactName contactMobile at lat lng notes",
    ),
    "enquiries": (
        EnquiryFactory,
        "meetingId productId quantity budget expectedClose status statusChanges",
    ),
}


def find_missing_fields(row, field_names):
    return set(field_names.split()) - set(row)


@pytest.mark.parametrize("collection", ENTITIES_BY_COLLECTION)
def test_entity_is_readable_by_id(coordinator, collection):
    factory, field_names = ENTITIES_BY_COLLECTION[collection]

    row = authenticate_client(coordinator).get(f"/{collection}/{factory().id}").json()

    assert find_missing_fields(row, f"id {field_names}") == set()


def test_contact_fields(coordinator):
    path = f"/customers/{ContactFactory().customer_id}"

    [contact] = authenticate_client(coordinator).get(path).json()["contacts"]

    assert find_missing_fields(contact, "id customerId name mobile role email") == set()


def test_query_message_fields(coordinator):
    path = f"/queries/{QueryFactory().id}"

    [message] = authenticate_client(coordinator).get(path).json()["messages"]

    assert find_missing_fields(message, "id queryId authorId body createdAt") == set()


def test_attachment_fields():
    field_names = "id parentType parentId kind fileKey mime sizeBytes caption"

    assert find_missing_fields(upload_file(DraftFactory()).json(), field_names) == set()


@pytest.mark.parametrize(
    ("list_name", "field_names"),
    [("parameters", "key value outOfRange"), ("checklist", "key result comment")],
)
def test_report_item_fields(list_name, field_names):
    [item] = submit_draft(DraftFactory()).json()[list_name]

    assert find_missing_fields(item, field_names) == set()
