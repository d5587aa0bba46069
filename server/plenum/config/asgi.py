import gc
import warnings

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

from plenum.core.body_limit import BodyLimitMiddleware

# WhiteNoise reads the back office's small static files synchronously, which Django warns about.
warnings.filterwarnings("ignore", "StreamingHttpResponse must consume synchronous iterators")

http_application = BodyLimitMiddleware(get_asgi_application())

# Consumers import models, which requires the app registry that get_asgi_application() loads.
from plenum.notifications.consumers import LiveConsumer, UnknownPathConsumer  # noqa: E402

websocket_application = URLRouter(
    [path("live", LiveConsumer.as_asgi()), re_path("", UnknownPathConsumer.as_asgi())]
)

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})

# With the default of 700 allocations, one page of a list runs the collector a dozen times.
gc.set_threshold(10_000)
