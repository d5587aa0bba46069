from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from tests.api import authenticate_client
from tests.factories import (
    CoordinatorFactory,
    CustomerUserFactory,
    EngineerFactory,
    EquipmentFactory,
    JobFactory,
    SalesEngineerFactory,
    UserFactory,
)
from tests.trends.helpers import build_history, create_reports

RESOURCES = ["trends", "hours-forecast"]


@pytest.fixture
def equipment():
    equipment = EquipmentFactory()
    create_reports(equipment, build_history([80]))
    now = timezone.now()
    for hours, recorded_at in [(4700, now - timedelta(days=30)), (5000, now)]:
        equipment.hours_readings.create(
            running_hours=hours, recorded_at=recorded_at, source="report"
        )
    return equipment


def get_trend_count_and_hours_per_day(user, equipment):
    client = authenticate_client(user)
    trends = client.get(f"/equipment/{equipment.id}/trends").json()
    forecast = client.get(f"/equipment/{equipment.id}/hours-forecast").json()
    return len(trends), forecast["hoursPerDay"]


def test_customer_reads_own_equipment(equipment):
    user = CustomerUserFactory(customer=equipment.customer)

    assert get_trend_count_and_hours_per_day(user, equipment) == (1, 10)


def test_engineer_with_a_job_reads_colleagues_readings(equipment):
    engineer = JobFactory(equipment=equipment).engineer

    assert get_trend_count_and_hours_per_day(engineer, equipment) == (1, 10)


def test_unconfirmed_customer_gets_no_readings(equipment):
    user = CustomerUserFactory(customer=equipment.customer, is_link_confirmed=False)

    assert get_trend_count_and_hours_per_day(user, equipment) == (0, None)


@pytest.mark.parametrize("resource", RESOURCES)
@pytest.mark.parametrize(
    "user_factory", [CustomerUserFactory, EngineerFactory, SalesEngineerFactory, UserFactory]
)
def test_unrelated_user_is_refused(equipment, user_factory, resource):
    response = authenticate_client(user_factory()).get(f"/equipment/{equipment.id}/{resource}")

    assert response.status_code == 403


@pytest.mark.parametrize("resource", RESOURCES)
def test_unknown_equipment_is_not_found(resource):
    response = authenticate_client(CoordinatorFactory()).get(f"/equipment/{uuid4()}/{resource}")

    assert response.status_code == 404
