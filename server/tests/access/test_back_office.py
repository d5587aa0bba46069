"""Every back office page refuses every user who is not an administrator."""

import re

import pytest
from rest_framework.authtoken.models import Token

from tests.access.matrices import ACTORS
from tests.access.routes import list_routes
from tests.back_office.admin_client import AdminClient

PUBLIC_ROUTES = ["admin/login/", "admin/logout/", "admin/set-password/<uidb64>/<token>/"]
# Matches a parameter of path() or re_path(), with the anchors of the latter.
ROUTE_PARAMETER = re.compile(r"\^?\(\?P<\w+>[^)]*\)|<[\w:]+>")


def list_protected_paths(row_id):
    return [
        "/" + ROUTE_PARAMETER.sub(str(row_id), route).removesuffix("$")
        for route, _ in list_routes()
        if route.startswith("admin/") and route not in PUBLIC_ROUTES
    ]


def create_client(actor, rows):
    """Return a client that has both the API token and a session of actor."""
    if actor == "anonymous":
        return AdminClient()
    token, _ = Token.objects.get_or_create(user=rows[actor])
    client = AdminClient(headers={"Authorization": f"Token {token.key}"})
    client.force_login(rows[actor])
    return client


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize("actor", ACTORS)
def test_every_page_redirects_to_login(rows, actor, method):
    client = create_client(actor, rows)
    paths = list_protected_paths(rows["report"].id)

    locations = [client.generic(method, path).get("Location") for path in paths]

    assert locations == [f"/admin/login/?next={path}" for path in paths]
