from pathlib import PurePath
from urllib.parse import quote

from rest_framework import serializers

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


class ParameterTemplateSerializer(serializers.ModelSerializer[ParameterTemplate]):
    items = ParameterItemSerializer(many=True)

    class Meta:
        model = ParameterTemplate
        fields = ["id", "items"]


class ChecklistTemplateSerializer(serializers.ModelSerializer[ChecklistTemplate]):
    items = TemplateItemSerializer(many=True)

    class Meta:
        model = ChecklistTemplate
        fields = ["id", "items"]


class ProductCategorySerializer(serializers.Serializer):
    category = serializers.CharField()
    count = serializers.IntegerField()


class ProductSummarySerializer(serializers.ModelSerializer[Product]):
    photo_url = serializers.SerializerMethodField()

    class Meta:
        model = Product
        fields = ["id", "model", "category", "photo_url"]
        read_only_fields = fields

    def get_photo_url(self, product: Product) -> str | None:
        """Path relative to the API address. It changes when the photo is replaced."""
        if not product.photo.name:
            return None
        return f"/products/{product.id}/photo?version={quote(PurePath(product.photo.name).stem)}"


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
