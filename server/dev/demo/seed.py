from random import Random

from django.db import transaction

from dev.demo.back_office import seed_back_office
from dev.demo.catalog import seed_catalog
from dev.demo.dispatch import seed_dispatch
from dev.demo.equipment import seed_equipment
from dev.demo.jobs import seed_open_jobs
from dev.demo.notifications import seed_notifications
from dev.demo.onboarding import seed_onboarding
from dev.demo.people import seed_people
from dev.demo.planning import seed_planning
from dev.demo.queries import seed_queries
from dev.demo.reports import seed_recent_audits, seed_reports
from dev.demo.sales import seed_sales


@transaction.atomic
def seed_demo_data() -> None:
    """Fill an empty database. Values are reproducible, and dates are relative to today."""
    random = Random(7)
    seed_catalog()
    seed_people()
    seed_equipment(random)
    seed_reports(random)
    seed_recent_audits(random)
    seed_open_jobs()
    seed_onboarding()
    seed_queries()
    seed_sales()
    seed_back_office()
    seed_dispatch()
    seed_planning()
    seed_notifications()
