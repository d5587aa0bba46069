from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from plenum.accounts.authentication import get_request_user
from plenum.core.errors import NotFoundError
from plenum.core.roles import SERVICE_ROLES, Role
from plenum.core.serializers import parse_body
from plenum.core.views import RowSecurityViewSet
from plenum.equipment.serializers import EQUIPMENT_SUMMARY_RELATIONS
from plenum.report_pdf.formatting import format_file_name
from plenum.report_pdf.rendering import render_report_pdf
from plenum.report_pdf.tasks import schedule_report_emails
from plenum.reports.models import ReportStatus, ServiceReport
from plenum.reports.request_serializers import ReportSubmitSerializer
from plenum.reports.serializers import ServiceReportSerializer
from plenum.reports.submission import Submission, submit_report


# Submit is served here, above `reports`, because it also schedules the PDF's email.
class ReportPdfViewSet(RowSecurityViewSet[ServiceReport]):
    queryset = ServiceReport.objects.select_related(*EQUIPMENT_SUMMARY_RELATIONS)
    serializer_class = ServiceReportSerializer
    roles_by_action = {"submit_draft": [Role.SERVICE_ENGINEER], "get_pdf": SERVICE_ROLES}

    @extend_schema(request=ReportSubmitSerializer)
    @action(detail=True, methods=["post"], url_path="submit")
    def submit_draft(self, request: Request, pk: UUID) -> Response:
        submission = Submission(**parse_body(ReportSubmitSerializer, request))
        is_first_submit = submit_report(
            engineer=get_request_user(request), report_id=pk, submission=submission
        )
        if is_first_submit:
            schedule_report_emails(report_id=pk)
        return Response(ServiceReportSerializer(self.get_object()).data)

    @extend_schema(responses={(200, "application/pdf"): bytes})
    @action(detail=True, url_path="pdf")
    def get_pdf(self, request: Request, pk: UUID) -> HttpResponse:
        report = self.get_object()
        if report.status != ReportStatus.SUBMITTED:
            raise NotFoundError("report_not_submitted", "Submit the report to get its PDF.")
        return HttpResponse(
            render_report_pdf(report),
            content_type="application/pdf",
            headers={
                "Content-Disposition": f'attachment; filename="{format_file_name(report)}"',
                "Cache-Control": "private, no-store",
            },
        )
