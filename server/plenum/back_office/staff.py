"""Changes to staff accounts. Every function requires the system role."""

from django.contrib.auth.tokens import default_token_generator
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils.http import urlsafe_base64_encode

from plenum.accounts.models import OnboardingStatus, User
from plenum.accounts.sign_in import revoke_token
from plenum.core.live_events import Topic, publish_event
from plenum.core.tasks import enqueue_email
from plenum.core.transactions import acquire_transaction_lock
from plenum.dealer.models import get_dealer
from plenum.dispatch.services import assign_job, cancel_job
from plenum.equipment.models import Equipment, EquipmentStatus
from plenum.jobs.announcements import announce_engineer_removal, find_job_readers
from plenum.jobs.models import OPEN_JOB_STATUSES, Job
from plenum.jobs.services import STAFF_LOCK_KEY
from plenum.onboarding.announcements import announce_user_change, delete_request_notifications


def add_staff_member(*, member: User) -> None:
    """Save member, who is a new user or a former visitor, as approved staff."""
    member.onboarding_status = OnboardingStatus.APPROVED
    member.reject_reason = ""
    member.company_name = ""
    member.is_active = True
    member.save()
    delete_request_notifications(applicant=member)
    announce_user_change(user=member)


def update_staff_member(*, member: User) -> int:
    """Save member and return the number of open jobs that were taken from them."""
    acquire_transaction_lock(STAFF_LOCK_KEY)
    stored = User.objects.select_for_update(no_key=True).get(id=member.id)
    member.save(update_fields=["name", "mobile", "role", "is_staff", "is_active"])
    announce_user_change(user=member)
    if member.is_active and member.role == stored.role:
        open_jobs = Job.objects.filter(engineer=member, status__in=OPEN_JOB_STATUSES)
        open_jobs.update(engineer_name=member.name)
        publish_event(find_job_readers(list(open_jobs)), Topic.JOBS)
        return 0
    revoke_token(member)
    return unassign_open_jobs(member)


def unassign_open_jobs(engineer: User) -> int:
    open_jobs = Job.objects.filter(engineer=engineer, status__in=OPEN_JOB_STATUSES)
    # Locks follow the order equipment, job, so that a concurrent submission cannot deadlock.
    equipment = Equipment.objects.filter(id__in=open_jobs.values("equipment_id"))
    list(equipment.order_by("id").select_for_update(no_key=True))
    jobs = list(open_jobs.select_related("equipment").select_for_update(of=["self"], no_key=True))
    unassigned_count = 0
    for job in jobs:
        if job.equipment.status == EquipmentStatus.DECOMMISSIONED:
            cancel_job(job=job)
        else:
            assign_job(job=job, engineer_id=None)
            unassigned_count += 1
    if unassigned_count:
        announce_engineer_removal(engineer=engineer, job_count=unassigned_count)
    return len(jobs)


def send_invitation(*, member: User, origin: str) -> bool:
    """Return whether the email was enqueued. origin is the back office's scheme and host."""
    dealer = get_dealer()
    password_url = origin + build_set_password_path(member) if member.is_staff else ""
    body = render_to_string(
        "back_office/invitation.txt",
        {"member": member, "dealer": dealer, "password_url": password_url},
    )
    return enqueue_email(
        recipient=member.auth_subject, subject="You're invited to Plenum", body=body
    )


def build_set_password_path(member: User) -> str:
    encoded_id = urlsafe_base64_encode(str(member.id).encode())
    return reverse("set_password", args=[encoded_id, default_token_generator.make_token(member)])
