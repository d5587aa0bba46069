from tests.api import authenticate_client, get_result_ids


def get_dashboard(user):
    response = authenticate_client(user).get("/dashboard")
    assert response.status_code == 200, response.content
    return response.json()


def get_counts(rows, key="status"):
    return {row[key]: row["count"] for row in rows}


def count_list_rows(user, path):
    return len(get_result_ids(authenticate_client(user).get(path)))
