from uuid import UUID

from django.db.models import QuerySet, TextField, Value
from django.db.models.functions import Left
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from plenum.accounts.authentication import get_request_user
from plenum.accounts.models import User
from plenum.core.counts import count_rows_by_status
from plenum.core.json_rows import JsonListMixin
from plenum.core.lookup import get_visible_object
from plenum.core.roles import Role
from plenum.core.search import INDEXED_FILTER_BACKENDS
from plenum.core.serializers import parse_body
from plenum.core.subqueries import OUTER_KEY, CachedSubquery, JsonObject
from plenum.core.views import RowSecurityViewSet
from plenum.equipment.serializers import EQUIPMENT_SUMMARY
from plenum.products.serializers import PRODUCT_SUMMARY
from plenum.queries import services
from plenum.queries.filters import QueryFilter
from plenum.queries.models import Query, QueryMessage
from plenum.queries.policies import AUTHOR_ROLES, READER_ROLES, WRITER_ROLES
from plenum.queries.request_serializers import QueryCreateSerializer, QueryReplySerializer
from plenum.queries.serializers import (
    MESSAGE_ROWS,
    QuerySerializer,
    QueryStatusCountSerializer,
    QuerySummarySerializer,
)

PREVIEW_LENGTH = 200

LAST_MESSAGE = CachedSubquery(
    QueryMessage.objects.filter(query=OUTER_KEY)
    .order_by("-created_at")
    .values(
        preview=JsonObject(
            author_id="author_id", author_name="author_name", body=Left("body", PREVIEW_LENGTH)
        )
    )[:1],
    outer_key="pk",
)
# A join would drop the query if the caller cannot read its author's row.
AUTHOR_MOBILE = CachedSubquery(
    User.objects.filter(id=OUTER_KEY).values("mobile"), outer_key="author"
)


class QueryViewSet(JsonListMixin, RetrieveModelMixin, RowSecurityViewSet[Query]):
    queryset = Query.objects.annotate(product_summary=PRODUCT_SUMMARY, last_message=LAST_MESSAGE)
    filter_backends = INDEXED_FILTER_BACKENDS
    filterset_class = QueryFilter
    roles_by_action = {
        "list": READER_ROLES,
        "retrieve": READER_ROLES,
        "count_by_status": READER_ROLES,
        "create": AUTHOR_ROLES,
        "destroy": AUTHOR_ROLES,
        "create_reply": WRITER_ROLES,
        "close_query": [Role.COORDINATOR],
    }

    @property
    def ordering(self) -> list[str]:
        return ["-priority" if self.has_role(Role.COORDINATOR) else "-last_message_at", "id"]

    @property
    def search_fields(self) -> list[str]:
        fields = ["subject", "author_name", "company_name", "product__model"]
        if self.has_role(Role.VISITOR):
            return fields
        return [*fields, "equipment__serial_no", "equipment__product__model"]

    def has_role(self, role: Role) -> bool:
        return getattr(self.request.user, "role", None) == role

    def get_queryset(self) -> QuerySet[Query]:
        queries = super().get_queryset()
        # Visitors have no privilege on the equipment tables.
        equipment = Value(None, TextField()) if self.has_role(Role.VISITOR) else EQUIPMENT_SUMMARY
        queries = queries.annotate(equipment_summary=equipment)
        if self.action == "list":
            return queries
        return queries.annotate(author_mobile=AUTHOR_MOBILE, message_rows=MESSAGE_ROWS)

    def get_serializer_class(self) -> type[QuerySummarySerializer]:
        return QuerySummarySerializer if self.action == "list" else QuerySerializer

    @extend_schema(
        request=QueryCreateSerializer, responses={200: QuerySerializer, 201: QuerySerializer}
    )
    def create(self, request: Request) -> Response:
        body = parse_body(QueryCreateSerializer, request)
        query, is_created = services.raise_query(author=get_request_user(request), **body)
        return self.build_thread_response(query.id, is_created=is_created)

    def destroy(self, request: Request, pk: UUID) -> Response:
        services.delete_query(user=get_request_user(request), query_id=pk)
        return Response(status=204)

    @extend_schema(
        request=QueryReplySerializer, responses={200: QuerySerializer, 201: QuerySerializer}
    )
    @action(detail=True, methods=["post"], url_path="messages")
    def create_reply(self, request: Request, pk: UUID) -> Response:
        body = parse_body(QueryReplySerializer, request)
        author = get_request_user(request)
        _, is_created = services.reply_to_query(author=author, query_id=pk, **body)
        return self.build_thread_response(pk, is_created=is_created)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="close")
    def close_query(self, request: Request, pk: UUID) -> Response:
        services.close_query(query_id=pk)
        return self.build_thread_response(pk)

    @extend_schema(responses=QueryStatusCountSerializer(many=True))
    @action(detail=False, url_path="status-counts", pagination_class=None)
    def count_by_status(self, request: Request) -> Response:
        queries = self.filter_queryset(Query.objects.all())
        counts = count_rows_by_status(queries)
        return Response(QueryStatusCountSerializer(counts, many=True).data)

    def build_thread_response(self, query_id: UUID, *, is_created: bool = False) -> Response:
        query = get_visible_object(self.get_queryset(), query_id)
        return Response(QuerySerializer(query).data, status=201 if is_created else 200)
