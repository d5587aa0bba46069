import pytest

from plenum.dealer.models import Dealer
from tests.back_office.admin_client import AdminClient, authenticate_admin_client
from tests.factories import CoordinatorFactory, ReportFactory


def test_overview_counts_completed_setup_steps(client):
    Dealer.objects.create(name="Western Air")

    assert "1 of 6 steps done" in client.get("/admin/").text


def test_overview_hides_completed_setup(client):
    Dealer.objects.create(name="Western Air")
    ReportFactory()

    assert "steps done" not in client.get("/admin/").text


def test_navigation_lists_every_registered_model(client):
    context = client.get("/admin/").context

    assert {page.url for page in context["pages"]} == {
        model["admin_url"] for app in context["available_apps"] for model in app["models"]
    }


@pytest.mark.parametrize("report_count", [0, 1])
def test_every_overview_link_opens(client, report_count):
    ReportFactory.create_batch(report_count)
    context = client.get("/admin/").context
    urls = [link.url for link in [*context["pages"], *context["setup_steps"]]]

    assert {url: client.get(url).status_code for url in urls} == dict.fromkeys(urls, 200)


def test_user_without_back_office_access_is_sent_to_login():
    response = authenticate_admin_client(CoordinatorFactory()).get("/admin/")

    assert response.url == "/admin/login/?next=/admin/"


def test_session_does_not_authenticate_api_requests(client):
    assert client.get("/me").status_code == 401


def test_form_requires_csrf_token(administrator):
    client = AdminClient(enforce_csrf_checks=True)
    client.force_login(administrator)

    assert client.post("/admin/dealer/dealer/", {"name": "Western Air"}).status_code == 403


@pytest.mark.parametrize("path", ["/", "/admin"])
def test_short_address_redirects_to_overview(client, path):
    assert client.get(path).url == "/admin/"


def test_unknown_admin_path_shows_error_page(client):
    response = client.get("/admin/unknown/")

    assert response.status_code == 404
    assert "Go to the overview" in response.text


def test_static_files_are_served():
    assert AdminClient().get("/static/back_office/theme.css").status_code == 200
