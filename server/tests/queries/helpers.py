from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from factory import RelatedFactory, SelfAttribute, SubFactory
from factory.django import DjangoModelFactory

from tests.api import authenticate_client
from tests.factories import CustomerUserFactory, EquipmentFactory, UserFactory, build_image


class MessageFactory(DjangoModelFactory):
    class Meta:
        model = "queries.QueryMessage"

    author = SelfAttribute("query.author")
    author_name = SelfAttribute("author.name")
    body = "It trips when hot."


class QueryFactory(DjangoModelFactory):
    class Meta:
        model = "queries.Query"
        skip_postgeneration_save = True

    author = SubFactory(UserFactory)
    author_name = SelfAttribute("author.name")
    customer = SelfAttribute("author.customer")
    subject = "Trips"
    opening_message = RelatedFactory(MessageFactory, "query", id=SelfAttribute("query.id"))


class EquipmentQueryFactory(QueryFactory):
    author = SubFactory(CustomerUserFactory)
    equipment = SubFactory(EquipmentFactory, customer=SelfAttribute("..customer"))


def post_query(user, **overrides):
    body = {"id": uuid4(), "subject": "Price", "message": "Please send a quote.", **overrides}
    return authenticate_client(user).post("/queries", body)


def post_reply(user, query, **overrides):
    body = {"id": uuid4(), "body": "Thanks", **overrides}
    return authenticate_client(user).post(f"/queries/{query.id}/messages", body)


def post_photo(user, message_id, **overrides):
    body = {
        "id": uuid4(),
        "parentType": "query",
        "parentId": message_id,
        "kind": "photo",
        "file": SimpleUploadedFile("photo.jpg", build_image()),
        **overrides,
    }
    return authenticate_client(user).post("/attachments", body, format="multipart")


def get_query(user, query):
    return authenticate_client(user).get(f"/queries/{query.id}")


def delete_query(user, query):
    return authenticate_client(user).delete(f"/queries/{query.id}")
