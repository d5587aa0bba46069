from rest_framework import serializers

from plenum.core.json_rows import select_json_rows
from plenum.core.row_serializers import JsonRowsSerializer, RowSerializer
from plenum.core.subqueries import OUTER_KEY
from plenum.equipment.serializers import EquipmentSummarySerializer
from plenum.products.serializers import ProductSummarySerializer
from plenum.queries.models import Query, QueryStatus
from plenum.queries.photos import MESSAGES_WITH_PHOTO_IDS


class MessagePreviewSerializer(serializers.Serializer):
    author_id = serializers.UUIDField()
    author_name = serializers.CharField()
    body = serializers.CharField()


class QueryMessageSerializer(MessagePreviewSerializer):
    id = serializers.UUIDField()
    query_id = serializers.UUIDField()
    photo_ids = serializers.ListField(child=serializers.UUIDField())
    created_at = serializers.DateTimeField()


class QuerySummarySerializer(RowSerializer[Query]):
    customer_id = serializers.UUIDField(allow_null=True)
    product_id = serializers.UUIDField(allow_null=True)
    product = ProductSummarySerializer(source="product_summary", allow_null=True)
    equipment_id = serializers.UUIDField(allow_null=True)
    equipment = EquipmentSummarySerializer(source="equipment_summary", allow_null=True)
    last_message = MessagePreviewSerializer()

    class Meta:
        model = Query
        fields = [
            "id",
            "subject",
            "status",
            "is_urgent",
            "author_id",
            "author_name",
            "company_name",
            "customer_id",
            "product_id",
            "product",
            "equipment_id",
            "equipment",
            "last_message",
            "last_message_at",
            "created_at",
        ]
        read_only_fields = fields


class QuerySerializer(QuerySummarySerializer):
    author_mobile = serializers.CharField(
        allow_null=True, help_text="Null unless the caller is the author or a coordinator."
    )
    messages = JsonRowsSerializer(child=QueryMessageSerializer(), source="message_rows")

    class Meta(QuerySummarySerializer.Meta):
        fields = [*QuerySummarySerializer.Meta.fields, "author_mobile", "messages"]
        read_only_fields = fields


class QueryStatusCountSerializer(serializers.Serializer):
    status = serializers.ChoiceField(QueryStatus.choices)
    count = serializers.IntegerField()


# The source of a query's `messages`.
MESSAGE_ROWS = select_json_rows(
    MESSAGES_WITH_PHOTO_IDS.filter(query=OUTER_KEY), QueryMessageSerializer, outer_key="pk"
)
