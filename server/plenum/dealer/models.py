from django.db import models

from plenum.dealer import policies


class Dealer(models.Model):
    """The company that runs this installation. The table has at most one row."""

    name = models.CharField(max_length=120)
    logo = models.ImageField(upload_to="dealer", blank=True)
    address = models.TextField(max_length=300, blank=True)
    helpline = models.CharField(max_length=30, blank=True)

    class Meta:
        verbose_name_plural = "dealer details"
        constraints = policies.DEALER_POLICIES

    def __str__(self) -> str:
        return self.name


def get_dealer() -> Dealer:
    """Return the dealer, or an unsaved one named Plenum until the details are entered."""
    return Dealer.objects.first() or Dealer(name="Plenum")
