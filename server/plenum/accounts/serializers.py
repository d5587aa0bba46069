from django.conf import settings
from rest_framework import serializers

from plenum.accounts.models import User
from plenum.core.row_serializers import RowSerializer


class SignInChallengeSerializer(serializers.Serializer):
    challenge_id = serializers.UUIDField(source="id")


class TokenSerializer(serializers.Serializer):
    token = serializers.CharField(source="key")


class UserSerializer(RowSerializer[User]):
    customer_id = serializers.UUIDField(read_only=True, allow_null=True)
    customer_name = serializers.CharField(
        source="customer.company_name", read_only=True, allow_null=True
    )
    time_zone = serializers.SerializerMethodField()
    phone_region = serializers.SerializerMethodField()

    class Meta:
        model = User
        fields = [
            "id",
            "auth_subject",
            "name",
            "mobile",
            "company_name",
            "email",
            "role",
            "customer_id",
            "customer_name",
            "is_link_confirmed",
            "onboarding_status",
            "reject_reason",
            "is_email_enabled",
            "time_zone",
            "phone_region",
            "created_at",
        ]
        read_only_fields = fields

    def get_phone_region(self, user: User) -> str:
        """The ISO 3166 country of mobile numbers that are typed without a country code."""
        return str(settings.DEFAULT_PHONE_REGION)

    def get_time_zone(self, user: User) -> str:
        """The dealer's IANA time zone, in which the app shows every date."""
        return str(settings.TIME_ZONE)
