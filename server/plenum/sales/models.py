from django.db import models


class EnquiryStatus(models.TextChoices):
    NEW = "new"
    QUOTED = "quoted"
    NEGOTIATING = "negotiating"
    WON = "won"
    LOST = "lost"
