from rest_framework import serializers


class SignInStartSerializer(serializers.Serializer):
    email = serializers.EmailField(max_length=254)


class SignInVerifySerializer(serializers.Serializer):
    challenge_id = serializers.UUIDField()
    code = serializers.CharField(max_length=20)

    def validate_code(self, code: str) -> str:
        return "".join(code.split())
