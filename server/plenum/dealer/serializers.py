from pathlib import PurePath
from urllib.parse import quote

from rest_framework import serializers

from plenum.core.row_serializers import RowSerializer
from plenum.dealer.models import Dealer


class DealerSerializer(RowSerializer[Dealer]):
    logo_url = serializers.SerializerMethodField()

    class Meta:
        model = Dealer
        fields = ["name", "logo_url", "address", "helpline"]
        read_only_fields = fields

    def get_logo_url(self, dealer: Dealer) -> str | None:
        """Path relative to the API address. It changes when the logo is replaced."""
        if not dealer.logo.name:
            return None
        return f"/dealer/logo?version={quote(PurePath(dealer.logo.name).stem)}"
