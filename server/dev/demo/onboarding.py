from dev.demo.dates import get_past_working_time
from plenum.accounts.models import User
from plenum.customers.models import Customer
from plenum.onboarding.profiles import save_profile
from plenum.onboarding.reviews import reject_request

# Sign-in address, name, mobile, company and the request's age in working hours.
APPLICANTS = [
    ("lata@sahyadri.example", "Lata Gokhale", "+919822030002", "Sahyadri Dairy Pvt Ltd", 1.6),
    ("ganesh@pavana.example", "Ganesh Shinde", "+919822030003", "Pavana Auto", 4.9),
    ("dinesh.more@mail.example", "Dinesh More", "+919822021001", "Deccan Forge", 11.2),
    ("tanvi@mail.example", "Tanvi Bhosale", "+919822030004", "TB", 25.7),
]


def seed_onboarding() -> None:
    """Add a likely match, a link by number, a contact with another address and a rejection."""
    Customer.objects.filter(company_name="Kaveri Textiles").update(tax_id="27AAPFU0939F1ZV")
    Customer.objects.get(company_name="Pavana Auto Components").contacts.create(
        name="Ganesh Shinde", mobile="+919822030003", role="Maintenance fitter"
    )
    for auth_subject, name, mobile, company_name, age_working_hours in APPLICANTS:
        user = User.objects.create(auth_subject=auth_subject)
        save_profile(user_id=user.id, name=name, mobile=mobile, company_name=company_name, email="")
        requested_at = get_past_working_time(age_working_hours)
        User.objects.filter(id=user.id).update(requested_at=requested_at)
    reject_request(
        user=User.objects.get(auth_subject="tanvi@mail.example"),
        reason="We couldn't verify your company. Enter its full registered name.",
    )
