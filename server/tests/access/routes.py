from django.urls import URLResolver, get_resolver


def list_routes(resolver=None, prefix=""):
    """Return (route, view) for every URL pattern of the production server."""
    routes = []
    for entry in (resolver or get_resolver("plenum.config.urls")).url_patterns:
        route = prefix + str(entry.pattern)
        if isinstance(entry, URLResolver):
            routes += list_routes(entry, route)
        else:
            routes.append((route, entry.callback))
    return routes


def list_methods(view):
    """Return the HTTP methods of an API view, except HEAD and OPTIONS."""
    if hasattr(view, "actions"):
        handler_names = view.actions
    elif hasattr(view, "view_class"):
        handler_names = dir(view.view_class)
    else:
        handler_names = ["get"]
    methods = ["GET", "POST", "PUT", "PATCH", "DELETE"]
    return [method for method in methods if method.lower() in handler_names]


def is_back_office_route(route):
    return route == "" or route.startswith("admin")
