from rest_framework import serializers

from plenum.dispatch.serializers import JobGroupCountSerializer
from plenum.equipment_api.serializers import (
    EquipmentListItemSerializer,
    EquipmentStatusCountSerializer,
)
from plenum.reports.serializers import ReportSummarySerializer
from plenum.sales.serializers import EnquiryStatusCountSerializer


class WeekCountSerializer(serializers.Serializer):
    week_start = serializers.DateField(help_text="A Monday.")
    count = serializers.IntegerField()


# The pattern of `role` makes a dashboard match exactly one of the three schemas.
class CustomerFiguresSerializer(serializers.Serializer):
    role = serializers.RegexField("^customer$")
    equipment_by_status = EquipmentStatusCountSerializer(many=True)
    due_soon_count = serializers.IntegerField(help_text="Overdue or due within 30 days.")
    next_due_equipment = EquipmentListItemSerializer(
        many=True, help_text="The three earliest of the equipment in dueSoonCount."
    )
    latest_reports = ReportSummarySerializer(
        many=True, help_text="The five newest. Empty until the caller's link is confirmed."
    )


class SalesFiguresSerializer(serializers.Serializer):
    role = serializers.RegexField("^sales_engineer$")
    enquiries_by_status = EnquiryStatusCountSerializer(many=True)
    recently_closed_by_status = EnquiryStatusCountSerializer(
        many=True, help_text="Enquiries won or lost in the last 90 days."
    )


class CoordinatorFiguresSerializer(SalesFiguresSerializer):
    role = serializers.RegexField("^coordinator$")
    open_query_count = serializers.IntegerField()
    jobs_by_group = JobGroupCountSerializer(
        many=True, help_text="Open jobs, and jobs closed in the last 30 days."
    )
    reports_by_week = WeekCountSerializer(many=True, help_text="Eight weeks, oldest first.")
    equipment_by_status = EquipmentStatusCountSerializer(many=True)
