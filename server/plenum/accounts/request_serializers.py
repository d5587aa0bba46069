from rest_framework import serializers

from plenum.core.serializers import LowercaseEmailField


class SignInStartSerializer(serializers.Serializer):
    email = LowercaseEmailField(max_length=254)


class SignInVerifySerializer(serializers.Serializer):
    challenge_id = serializers.UUIDField()
    code = serializers.CharField(max_length=20)

    def validate_code(self, code: str) -> str:
        return "".join(code.split())
