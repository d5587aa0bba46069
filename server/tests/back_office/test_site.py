from tests.back_office.admin_client import AdminClient, authenticate_admin_client


def test_index_shows_product_name():
    response = authenticate_admin_client().get("/admin/")

    assert response.status_code == 200
    assert "Plenum back office" in response.text


def test_static_files_are_served():
    response = AdminClient().get("/static/back_office/theme.css")

    assert response.status_code == 200
