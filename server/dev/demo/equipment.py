from itertools import cycle
from random import Random

from dev.demo.dates import get_local_time
from plenum.customers.models import Customer
from plenum.equipment.models import Equipment, ReadingSource
from plenum.products.models import Product

HISTORY_DAYS = 550

SERIAL_NUMBERS_BY_CUSTOMER = {
    "Kaveri Textiles": (
        "VS22-10482 VP5-22031 VD60-00412 VS11-30877 VS37-00655 VP10-40218 VR100-05120"
    ),
    "Deccan Forge Works": (
        "VS37-00921 VS37-00917 VS22-10533 VP10-40302 VP10-40311 VR100-05188 VS22-10790 VP5-22460"
    ),
    "Sahyadri Dairy": ("VS22-10611 VS11-30904 VR100-05203 VD60-00458 VP5-22187 VS11-31020"),
    "Indus Polymers": (
        "VS37-01004 VS37-01012 VS22-10702 VR100-05266 VR100-05271 VP10-40455 VD150-00131"
    ),
    "Mula Pharma": ("VS22-10845 VS22-10851 VD150-00108 VD150-00114 VD60-00490 VS11-31102"),
    "Pavana Auto Components": ("VS37-01133 VS22-10918 VR100-05340 VP5-22574 VP10-40531 VS11-31215"),
}


def seed_equipment(random: Random) -> None:
    for company_name, serial_numbers in SERIAL_NUMBERS_BY_CUSTOMER.items():
        customer = Customer.objects.get(company_name=company_name)
        sites = cycle(customer.sites.order_by("label"))
        for serial_no in serial_numbers.split():
            equipment = Equipment.objects.create(
                customer=customer,
                site=next(sites),
                product=get_product(serial_no),
                serial_no=serial_no,
                install_date=get_local_time(-random.randint(700, 1900), 12).date(),
                running_hours=random.randrange(1500, 12_000, 10),
                hours_recorded_at=get_local_time(-HISTORY_DAYS, 9),
                created_at=get_local_time(-HISTORY_DAYS, 9),
            )
            equipment.hours_readings.create(
                running_hours=equipment.running_hours,
                recorded_at=equipment.hours_recorded_at,
                source=ReadingSource.REGISTRATION,
            )


def get_product(serial_no: str) -> Product:
    """serial_no has the model code, such as S22, between "V" and a hyphen."""
    model_code = serial_no.removeprefix("V").split("-")[0]
    return Product.objects.get(model=f"Vayu {model_code}")
