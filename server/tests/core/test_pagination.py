from plenum.customers.models import Site
from tests.api import authenticate_client, get_result_ids
from tests.factories import CustomerFactory, SiteFactory


def test_rows_with_one_sort_value_are_each_listed_once():
    customer = CustomerFactory()
    Site.objects.bulk_create(SiteFactory.build_batch(1100, customer=customer, label="Plant 1"))
    client = authenticate_client(customer.created_by)

    pages = [client.get("/sites")]
    for _ in range(21):
        pages.append(client.get(pages[-1].json()["next"]))

    assert len({site_id for page in pages for site_id in get_result_ids(page)}) == 1100
