"""Submission spans the report and the apps above it, so its endpoint is in this layer."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from plenum.accounts.authentication import get_request_user
from plenum.core.roles import Role
from plenum.core.serializers import parse_body
from plenum.core.views import RowSecurityViewSet
from plenum.equipment.serializers import EQUIPMENT_SUMMARY
from plenum.planning.findings import update_latest_findings
from plenum.report_pdf.tasks import schedule_report_emails
from plenum.reports.models import ServiceReport
from plenum.reports.request_serializers import ReportSubmitSerializer
from plenum.reports.serializers import ServiceReportSerializer
from plenum.reports.submission import Submission, submit_report


class ReportSubmissionViewSet(RowSecurityViewSet[ServiceReport]):
    queryset = ServiceReport.objects.annotate(equipment_summary=EQUIPMENT_SUMMARY)
    serializer_class = ServiceReportSerializer
    roles_by_action = {"submit_draft": [Role.SERVICE_ENGINEER]}

    @extend_schema(request=ReportSubmitSerializer)
    @action(detail=True, methods=["post"], url_path="submit")
    def submit_draft(self, request: Request, pk: UUID) -> Response:
        submission = Submission(**parse_body(ReportSubmitSerializer, request))
        is_first_submit = submit_report(
            engineer=get_request_user(request), report_id=pk, submission=submission
        )
        report = self.get_object()
        if is_first_submit:
            update_latest_findings(equipment_id=report.equipment_id)
            schedule_report_emails(report_id=pk)
        return Response(ServiceReportSerializer(report).data)
