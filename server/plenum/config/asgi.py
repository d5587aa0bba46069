import warnings

from django.core.asgi import get_asgi_application

from plenum.core.body_limit import BodyLimitMiddleware

# WhiteNoise reads the back office's small static files synchronously, which Django warns about.
warnings.filterwarnings("ignore", "StreamingHttpResponse must consume synchronous iterators")

application = BodyLimitMiddleware(get_asgi_application())
