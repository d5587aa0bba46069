from django.db import models


class Role(models.TextChoices):
    VISITOR = "visitor"
    CUSTOMER = "customer"
    COORDINATOR = "coordinator"
    SERVICE_ENGINEER = "service_engineer", "Service engineer"
    SALES_ENGINEER = "sales_engineer", "Sales engineer"


ALL_ROLES = list(Role)
# Roles with access to equipment, jobs and reports.
SERVICE_ROLES = [Role.CUSTOMER, Role.COORDINATOR, Role.SERVICE_ENGINEER]


def get_database_role(role: str) -> str:
    return f"app_{role}"
