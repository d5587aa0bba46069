from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request

from plenum.core.errors import NotFoundError
from plenum.core.file_responses import build_pdf_response
from plenum.core.roles import SERVICE_ROLES
from plenum.core.views import RowSecurityViewSet
from plenum.report_pdf.formatting import format_file_name
from plenum.report_pdf.rendering import REPORT_PDF_RELATIONS, render_report_pdf
from plenum.reports.models import ReportStatus, ServiceReport


class ReportPdfViewSet(RowSecurityViewSet[ServiceReport]):
    queryset = ServiceReport.objects.select_related(*REPORT_PDF_RELATIONS)
    roles_by_action = {"get_pdf": SERVICE_ROLES}

    @extend_schema(responses={(200, "application/pdf"): bytes})
    @action(detail=True, url_path="pdf")
    def get_pdf(self, request: Request, pk: UUID) -> HttpResponse:
        report = self.get_object()
        if report.status != ReportStatus.SUBMITTED:
            raise NotFoundError("report_not_submitted", "Submit the report to get its PDF.")
        return build_pdf_response(render_report_pdf(report), format_file_name(report))
