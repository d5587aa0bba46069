from rest_framework import serializers

from plenum.core.json_rows import select_json_row
from plenum.core.row_serializers import JsonRowsSerializer, RowSerializer
from plenum.products.models import ChecklistTemplate, ParameterTemplate, Product


class TemplateItemSerializer(serializers.Serializer):
    key = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]


class MeasurementSerializer(TemplateItemSerializer):
    unit = serializers.CharField()
    min = serializers.FloatField(allow_null=True)
    max = serializers.FloatField(allow_null=True)


class ParameterItemSerializer(MeasurementSerializer):
    required = serializers.BooleanField()  # type: ignore[assignment]


class ParameterTemplateSerializer(RowSerializer[ParameterTemplate]):
    items = JsonRowsSerializer(child=ParameterItemSerializer())

    class Meta:
        model = ParameterTemplate
        fields = ["id", "items"]


class ChecklistTemplateSerializer(RowSerializer[ChecklistTemplate]):
    items = JsonRowsSerializer(child=TemplateItemSerializer())

    class Meta:
        model = ChecklistTemplate
        fields = ["id", "items"]


class ProductCategorySerializer(serializers.Serializer):
    category = serializers.CharField()
    count = serializers.IntegerField()


class ProductSummarySerializer(RowSerializer[Product]):
    photo_url = serializers.CharField(
        read_only=True,
        allow_null=True,
        help_text="Path relative to the API address. It changes when the photo is replaced.",
    )

    class Meta:
        model = Product
        fields = ["id", "model", "category", "photo_url"]
        read_only_fields = fields


class ProductSerializer(ProductSummarySerializer):
    specs = serializers.SerializerMethodField()

    class Meta(ProductSummarySerializer.Meta):
        fields = [
            *ProductSummarySerializer.Meta.fields,
            "spec_line",
            "specs",
            "parameter_template_id",
            "checklist_template_id",
            "active",
        ]
        read_only_fields = fields

    def get_specs(self, product: Product) -> dict[str, str]:
        return dict(product.spec_rows)


# The source of a ProductSummarySerializer in a model that has a `product` foreign key.
PRODUCT_SUMMARY = select_json_row(
    Product.objects.all(), ProductSummarySerializer, outer_key="product"
)
