from tests.api import authenticate_client, get_result_ids
from tests.factories import ContactFactory, EngineerFactory, JobFactory, ReportFactory
from tests.trends.helpers import build_history, create_reports


def get_first_assignment(job):
    return authenticate_client(job.engineer).get("/assignments").json()["results"][0]


def test_list_has_open_jobs_in_schedule_order():
    engineer = EngineerFactory()
    later_job = JobFactory(engineer=engineer, scheduled_at="2027-01-12T10:00Z")
    earlier_job = JobFactory(
        engineer=engineer, scheduled_at="2027-01-11T10:00Z", status="in_progress"
    )
    JobFactory(engineer=engineer, status="submitted")
    JobFactory(engineer=engineer, status="cancelled")

    response = authenticate_client(engineer).get("/assignments")

    assert get_result_ids(response) == [str(earlier_job.id), str(later_job.id)]


def test_assignment_embeds_template_items():
    assignment = get_first_assignment(JobFactory())

    assert assignment["checklistTemplate"]["items"] == [
        {"key": "air_filter", "label": "Air filter"}
    ]


def test_largest_template_limit_is_rendered():
    item = {"key": "flow", "label": "Flow", "unit": "", "min": 0, "max": 1e18, "required": True}
    job = JobFactory(equipment__product__parameter_template__items=[item])

    assert get_first_assignment(job)["parameterTemplate"]["items"] == [item]


def test_assignment_embeds_customer_contacts():
    job = JobFactory()
    ContactFactory(customer=job.customer, mobile="+919800000001")

    assert get_first_assignment(job)["contacts"][0]["mobile"] == "+919800000001"


def test_assignment_embeds_latest_report():
    job = JobFactory()
    latest_report = ReportFactory(job__equipment=job.equipment, submitted_at="2026-10-01T00:00Z")
    ReportFactory(job__equipment=job.equipment, submitted_at="2026-07-01T00:00Z")

    assert get_first_assignment(job)["previousReport"]["id"] == str(latest_report.id)


def test_first_visit_has_no_previous_report():
    assert get_first_assignment(JobFactory())["previousReport"] is None


def test_previous_report_has_the_drifting_parameters():
    job = JobFactory()
    create_reports(job.equipment, build_history([90, 75, 76, 78, 81, 86, 91]))

    assert get_first_assignment(job)["previousReport"]["drifts"] == [
        {"key": "outlet_temperature", "label": "Outlet temperature", "drift": "rising"}
    ]


def test_previous_report_has_the_checklist_comments():
    job = JobFactory()
    entry = {"key": "air_filter", "label": "Air filter", "result": "failed", "comment": "Torn."}
    ReportFactory(job__equipment=job.equipment, checklist=[entry])

    assert get_first_assignment(job)["previousReport"]["checklist"] == [entry]
