from uuid import uuid4

import pytest

from plenum.jobs.models import Job
from tests.api import authenticate_client, get_errors, send_concurrently
from tests.factories import (
    CustomerUserFactory,
    DraftFactory,
    EngineerFactory,
    EquipmentFactory,
    ReportFactory,
    SalesEngineerFactory,
    UserFactory,
)
from tests.queries.helpers import EquipmentQueryFactory, QueryFactory


def post_job(client, equipment, **overrides):
    body = {"equipmentId": equipment.id, "type": "audit", "scheduledAt": "2027-01-11T10:00Z"}
    return client.post("/jobs", body | overrides)


def test_create_pins_product_templates(client):
    equipment = EquipmentFactory()

    job = post_job(client, equipment).json()

    assert job["parameterTemplateId"] == str(equipment.product.parameter_template_id)
    assert job["checklistTemplateId"] == str(equipment.product.checklist_template_id)


def test_create_rejects_decommissioned_equipment(client):
    response = post_job(client, EquipmentFactory(status="decommissioned"))

    assert get_errors(response) == [("equipmentId", "equipment_decommissioned")]


def test_create_rejects_assignee_with_other_role(client):
    response = post_job(client, EquipmentFactory(), engineerId=SalesEngineerFactory().id)

    assert get_errors(response) == [("engineerId", "unknown_engineer")]


def test_create_rejects_mistyped_year(client):
    response = post_job(client, EquipmentFactory(), scheduledAt="0027-01-11T10:00Z")

    assert get_errors(response) == [("scheduledAt", "year_out_of_range")]


@pytest.mark.parametrize(
    "user_factory", [UserFactory, CustomerUserFactory, EngineerFactory, SalesEngineerFactory]
)
def test_only_coordinator_creates_job(user_factory):
    assert post_job(authenticate_client(user_factory()), EquipmentFactory()).status_code == 403


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_with_one_id_create_one_job(client, other_client):
    equipment, job_id = EquipmentFactory(), uuid4()

    responses = send_concurrently(
        lambda: post_job(client, equipment, id=job_id),
        lambda: post_job(other_client, equipment, id=job_id),
    )

    assert {response.status_code for response in responses} == {200, 201}
    assert Job.objects.count() == 1


def test_create_links_query_about_the_equipment(client):
    equipment = EquipmentFactory()
    query = EquipmentQueryFactory(author__customer=equipment.customer, equipment=equipment)

    response = post_job(client, equipment, sourceQueryId=query.id)

    assert response.json()["sourceQueryId"] == str(query.id)


def test_create_rejects_query_about_other_equipment(client):
    equipment = EquipmentFactory()
    query = EquipmentQueryFactory(author__customer=equipment.customer)

    response = post_job(client, equipment, sourceQueryId=query.id)

    assert get_errors(response) == [("sourceQueryId", "unrelated_query")]


def test_create_rejects_query_without_equipment(client):
    query = QueryFactory(author=CustomerUserFactory())

    response = post_job(client, EquipmentFactory(), sourceQueryId=query.id)

    assert get_errors(response) == [("sourceQueryId", "unrelated_query")]


def test_second_open_job_for_query_is_a_conflict(client, other_client):
    equipment = EquipmentFactory()
    query = EquipmentQueryFactory(author__customer=equipment.customer, equipment=equipment)
    post_job(client, equipment, sourceQueryId=query.id)

    response = post_job(other_client, equipment, sourceQueryId=query.id)

    assert get_errors(response) == [(None, "job_exists")]


def test_create_links_follow_up_report(client):
    report = ReportFactory()

    response = post_job(client, report.equipment, followUpReportId=report.id)

    assert response.json()["followUpReportId"] == str(report.id)


def test_second_open_follow_up_is_a_conflict(client, other_client):
    report = ReportFactory()
    post_job(client, report.equipment, followUpReportId=report.id)

    response = post_job(other_client, report.equipment, followUpReportId=report.id)

    assert get_errors(response) == [(None, "job_exists")]


def test_create_rejects_report_of_other_equipment(client):
    response = post_job(client, EquipmentFactory(), followUpReportId=ReportFactory().id)

    assert get_errors(response) == [("followUpReportId", "unrelated_report")]


def test_create_rejects_follow_up_of_draft(client):
    draft = DraftFactory()

    response = post_job(client, draft.equipment, followUpReportId=draft.id)

    assert get_errors(response) == [("followUpReportId", "unrelated_report")]
