from decimal import Decimal
from uuid import uuid4

from dev.demo.dates import get_local_time
from dev.demo.equipment import get_product
from dev.demo.jobs import create_demo_job
from plenum.accounts.models import User
from plenum.customers.models import Customer
from plenum.equipment.models import SERVICE_INTERVAL_DAYS, Equipment, EquipmentStatus
from plenum.equipment_api.services import register_equipment
from plenum.jobs.models import JobType
from plenum.planning.findings import dismiss_findings, update_latest_findings
from plenum.planning.models import LatestFindings
from plenum.reports.models import ReportStatus

# Days until the next service; negative when it is overdue.
DUE_DAYS_BY_SERIAL_NUMBER = {
    "VS37-02201": -2,
    "VS37-02202": -2,
    "VS37-02207": 4,
    "VS22-11340": 4,
    "VS22-11346": 9,
    "VR100-06015": 9,
    "VR100-06018": 16,
    "VD150-00270": 16,
    "VP10-41120": 23,
    "VP10-41127": 23,
}


def seed_planning() -> None:
    """Derive the findings, and add a due site, an outage, a follow-up job and a dismissal."""
    coordinator = User.objects.get(name="Priya Nair")
    for equipment in Equipment.objects.filter(reports__status=ReportStatus.SUBMITTED).distinct():
        update_latest_findings(equipment_id=equipment.id)
    Equipment.objects.filter(serial_no="VP10-40455").update(status=EquipmentStatus.DOWN)
    seed_due_site(coordinator)
    seed_finding_follow_up()
    seed_dismissal(coordinator)


def seed_due_site(coordinator: User) -> None:
    customer = Customer.objects.create(
        company_name="Krishna Cement", created_by=coordinator, created_at=get_local_time(-104, 11)
    )
    customer.contacts.create(name="Ashok Gaikwad", role="Plant engineer", mobile="+919822029000")
    site = customer.sites.create(
        label="Compressor house", address="Gat 114, MIDC Kurkumbh, Pune 413802"
    )
    for index, (serial_no, due_days) in enumerate(DUE_DAYS_BY_SERIAL_NUMBER.items()):
        register_equipment(
            id=uuid4(),
            customer_id=customer.id,
            site_id=site.id,
            product_id=get_product(serial_no).id,
            serial_no=serial_no,
            running_hours=Decimal(1640 - 70 * index),
            install_date=get_local_time(due_days - SERVICE_INTERVAL_DAYS, 12).date(),
            last_service_date=None,
            next_service_date=None,
            notes="",
        )


def seed_finding_follow_up() -> None:
    findings = LatestFindings.objects.get(equipment__serial_no="VS37-01012")
    job = create_demo_job(
        equipment=findings.equipment,
        engineer=User.objects.get(name="Imran Shaikh"),
        job_type=JobType.AUDIT,
        scheduled_at=get_local_time(6, 11),
        description="The separator pressure drop is out of range. Carry a separator element.",
    )
    job.follow_up_report = findings.report
    job.save(update_fields=["follow_up_report"])


def seed_dismissal(coordinator: User) -> None:
    findings = LatestFindings.objects.get(equipment__serial_no="VD60-00490")
    dismiss_findings(
        coordinator=coordinator,
        id=uuid4(),
        equipment_id=findings.equipment_id,
        report_id=findings.report_id,
        down_since=None,
        note="The dew point sensor was faulty. The plant's own meter reads −41 °C.",
    )
