from typing import Any

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.defaultfilters import pluralize

from plenum.back_office.admin.base import BaseAdmin, render_badge
from plenum.back_office.forms.staff import InvitationForm, StaffForm
from plenum.back_office.models import STAFF_ROLES, StaffMember
from plenum.back_office.staff import add_staff_member, send_invitation, update_staff_member


class RoleFilter(admin.SimpleListFilter):
    title = "role"
    parameter_name = "role"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [(role.value, role.label) for role in STAFF_ROLES]

    def queryset(self, request: HttpRequest, queryset: QuerySet) -> QuerySet:
        return queryset.filter(role=self.value()) if self.value() in STAFF_ROLES else queryset


@admin.register(StaffMember)
class StaffAdmin(BaseAdmin[StaffMember]):
    form = StaffForm
    actions = ["resend_invitations", "deactivate_members"]
    list_display = ["name", "auth_subject", "role", "get_access", "get_status"]
    list_filter = [RoleFilter]
    ordering = ["name"]
    search_fields = ["name", "auth_subject", "mobile"]
    search_help_text = "Name, email or mobile"

    def get_queryset(self, request: HttpRequest) -> QuerySet[StaffMember]:
        return super().get_queryset(request).filter(role__in=STAFF_ROLES)

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest | None = None) -> bool:
        """The default admits prefix filters on `password` and `auth_token`, which reveal them."""
        return lookup == RoleFilter.parameter_name

    def get_fields(self, request: HttpRequest, obj: StaffMember | None = None) -> Any:
        return ["auth_subject", *StaffForm.Meta.fields] if obj else InvitationForm.Meta.fields

    def get_readonly_fields(self, request: HttpRequest, obj: StaffMember | None = None) -> Any:
        if obj is None:
            return []
        # Administrators cannot remove their own access, so one always remains.
        is_own_account = obj.pk == request.user.pk
        return ["auth_subject", "is_staff", "is_active"] if is_own_account else ["auth_subject"]

    def get_form(
        self, request: HttpRequest, obj: Any = None, change: bool = False, **kwargs: Any
    ) -> Any:
        kwargs["form"] = StaffForm if obj else InvitationForm
        return super().get_form(request, obj, change, **kwargs)

    def has_delete_permission(self, request: HttpRequest, obj: StaffMember | None = None) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: StaffMember, form: Any, change: bool) -> None:
        if change:
            self.update_member(request, obj)
        else:
            add_staff_member(member=obj)
        has_gained_access = obj.is_active and obj.is_staff and "is_staff" in form.changed_data
        if not change or has_gained_access:
            self.invite_member(request, obj)

    @admin.action(description="Send the invitation again")
    def resend_invitations(self, request: HttpRequest, members: QuerySet[StaffMember]) -> None:
        for member in members:
            if member.is_active:
                self.invite_member(request, member)
            else:
                messages.warning(request, f"{member} is deactivated and was not invited.")

    @admin.action(description="Deactivate and unassign open jobs")
    def deactivate_members(self, request: HttpRequest, members: QuerySet[StaffMember]) -> None:
        for member in members:
            if member.pk == request.user.pk:
                messages.warning(request, "You can't deactivate your own account.")
                continue
            member.is_active = False
            messages.success(request, f"{member} was deactivated.")
            self.update_member(request, member)
            self.log_change(request, member, "Deactivated.")

    def invite_member(self, request: HttpRequest, member: StaffMember) -> None:
        if send_invitation(member=member, origin=f"{request.scheme}://{request.get_host()}"):
            messages.success(request, f"An invitation is on its way to {member.auth_subject}.")
        else:
            messages.error(
                request,
                f"We can't send email right now, so {member.auth_subject} got no invitation."
                " In a few minutes, select them and choose “Send the invitation again”.",
            )

    def update_member(self, request: HttpRequest, member: StaffMember) -> None:
        job_count = update_staff_member(member=member)
        if job_count:
            messages.warning(
                request,
                f"{job_count} open job{pluralize(job_count, ' was,s were')} taken from {member}."
                " A coordinator can reassign unassigned jobs in the app.",
            )

    @admin.display(description="Access", ordering="is_staff")
    def get_access(self, member: StaffMember) -> str:
        return "App and back office" if member.is_staff else "App"

    @admin.display(description="Status", ordering="is_active")
    def get_status(self, member: StaffMember) -> str:
        if member.is_active:
            return render_badge("Active", "success")
        return render_badge("Deactivated", "neutral")
