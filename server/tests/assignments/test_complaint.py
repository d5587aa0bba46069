from tests.api import authenticate_client, count_statements
from tests.factories import EngineerFactory, JobFactory
from tests.queries.helpers import EquipmentQueryFactory, post_photo


def test_assignment_embeds_complaint_with_three_photos():
    query = EquipmentQueryFactory(opening_message__body="It trips when hot.")
    photo_ids = [post_photo(query.author, query.id).json()["id"] for _ in range(3)]
    job = JobFactory(equipment=query.equipment, source_query=query)

    [assignment] = authenticate_client(job.engineer).get("/assignments").json()["results"]

    [message] = assignment["complaint"]["messages"]
    assert (message["body"], message["photoIds"]) == ("It trips when hot.", photo_ids)


def test_list_with_complaints_takes_at_most_six_statements():
    engineer = EngineerFactory()
    for query in EquipmentQueryFactory.create_batch(4):
        JobFactory(equipment=query.equipment, source_query=query, engineer=engineer)
    client = authenticate_client(engineer)

    assert count_statements(lambda: client.get("/assignments")) <= 6
