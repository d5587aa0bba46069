from django.core.asgi import get_asgi_application

from plenum.core.body_limit import BodyLimitMiddleware

application = BodyLimitMiddleware(get_asgi_application())
