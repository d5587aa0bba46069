import logging

from django.contrib import admin
from django.contrib.auth.views import PasswordResetConfirmView
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render
from django.template.loader import render_to_string
from django.urls import reverse_lazy

from plenum.core.file_responses import build_file_response
from plenum.dealer.models import Dealer
from plenum.products.models import Product

logger = logging.getLogger(__name__)


class SetPasswordView(PasswordResetConfirmView):
    """Opened from an invitation that includes back office access."""

    template_name = "back_office/set_password.html"
    title = "Choose a password"
    extra_context = {"site_header": admin.site.site_header, "site_title": admin.site.site_title}
    post_reset_login = True
    success_url = reverse_lazy("admin:index")


def get_image(request: HttpRequest, file_key: str) -> HttpResponse:
    """Return a product's photo or the dealer's logo. Stored files have no public URL."""
    is_photo = Product.objects.filter(photo=file_key).exists()
    if not is_photo and not Dealer.objects.filter(logo=file_key).exists():
        raise Http404
    return build_file_response(file_key, is_cacheable=True)


def render_error_page(request: HttpRequest, *, title: str, status: int) -> HttpResponse:
    context = admin.site.each_context(request) | {"title": title}
    return render(request, "back_office/error.html", context, status=status)


def render_outage_page(error: Exception) -> HttpResponse:
    """The other pages' layout reads the session and the user from the database."""
    logger.error("PostgreSQL is unavailable: %s", error)
    page = render_to_string("back_office/outage.html", {"site_header": admin.site.site_header})
    return HttpResponse(page, status=503)
