"""Fictional products. Ranges are typical values, which a dealer confirms per model."""

from dataclasses import dataclass
from pathlib import Path

from django.core.files.base import ContentFile
from django.utils.text import slugify

from plenum.products.models import ChecklistTemplate, ParameterItem, ParameterTemplate, Product

ARTWORK_DIRECTORY = Path(__file__).parent / "artwork"

# Label, unit, minimum, maximum.
Range = tuple[str, str, float | None, float | None]

AMBIENT_RANGE: Range = ("Ambient", "°C", 5, 45)
PISTON_RANGES: list[Range] = [
    ("Cut-in pressure", "bar", 8.5, 10),
    ("Cut-out pressure", "bar", 11, 12.5),
    ("Interstage pressure", "bar", 2.2, 3),
    ("Oil temperature", "°C", 50, 80),
]

SCREW_CHECKS = [
    "Isolated and depressurised",
    "Oil level and condition",
    "Air and oil leaks",
    "Air filter",
    "Oil filter",
    "Separator",
    "Coolers",
    "Belt or coupling",
    "Safety valve",
    "Condensate drain",
    "Emergency stop",
    "Trial run",
]
PISTON_CHECKS = [
    "Oil level and condition",
    "Belt tension",
    "Fasteners",
    "Valves",
    "Inlet filter",
    "Receiver drain",
    "Pressure switch",
    "Safety valve",
    "Belt guard",
]
REFRIGERATED_CHECKS = [
    "Condenser",
    "Fan",
    "Automatic drain",
    "Filters",
    "Air leaks",
    "Bypass closed",
]
DESICCANT_CHECKS = [
    "Desiccant",
    "Purge mufflers",
    "Automatic drain",
    "Filters",
    "Air leaks",
    "Bypass closed",
]


def build_screw_ranges(min_current: float, max_current: float) -> list[Range]:
    return [
        ("Discharge pressure", "bar", 6, 10),
        ("Outlet temperature", "°C", 70, 95),
        ("Separator drop", "bar", 0, 1),
        ("Motor current", "A", min_current, max_current),
        ("Supply voltage", "V", 374, 456),
    ]


@dataclass(frozen=True)
class DemoProduct:
    model: str
    category: str
    # The first three values form the specification line.
    specs: dict[str, str]
    ranges: list[Range]
    checks: list[str]


def build_compressor_specs(*values: str) -> dict[str, str]:
    labels = ["Motor power", "Free air delivery", "Working pressure", "Noise level", "Weight"]
    return dict(zip(labels, values, strict=True))


PRODUCTS = [
    DemoProduct(
        "Vayu S11",
        "Rotary screw",
        build_compressor_specs("11 kW", "62 cfm", "7.5 bar", "66 dB(A)", "410 kg"),
        build_screw_ranges(15, 22),
        SCREW_CHECKS,
    ),
    DemoProduct(
        "Vayu S22",
        "Rotary screw",
        build_compressor_specs("22 kW", "130 cfm", "7.5 bar", "69 dB(A)", "600 kg"),
        build_screw_ranges(30, 42),
        SCREW_CHECKS,
    ),
    DemoProduct(
        "Vayu S37",
        "Rotary screw",
        build_compressor_specs("37 kW", "228 cfm", "7.5 bar", "71 dB(A)", "890 kg"),
        build_screw_ranges(52, 70),
        SCREW_CHECKS,
    ),
    DemoProduct(
        "Vayu P5",
        "Piston",
        build_compressor_specs("3.7 kW", "14 cfm", "12 bar", "82 dB(A)", "220 kg"),
        PISTON_RANGES,
        PISTON_CHECKS,
    ),
    DemoProduct(
        "Vayu P10",
        "Piston",
        build_compressor_specs("7.5 kW", "30 cfm", "12 bar", "84 dB(A)", "340 kg"),
        PISTON_RANGES,
        PISTON_CHECKS,
    ),
    DemoProduct(
        "Vayu R100",
        "Refrigerated dryer",
        {
            "Air flow": "100 cfm",
            "Pressure dew point": "3 °C",
            "Maximum pressure": "16 bar",
            "Refrigerant": "R134a",
            "Weight": "62 kg",
        },
        [("Pressure dew point", "°C", 3, 10), ("Inlet temperature", "°C", None, 50)],
        REFRIGERATED_CHECKS,
    ),
    DemoProduct(
        "Vayu D60",
        "Desiccant dryer",
        {
            "Air flow": "60 cfm",
            "Pressure dew point": "−40 °C",
            "Maximum pressure": "16 bar",
            "Desiccant": "Activated alumina",
            "Weight": "95 kg",
        },
        [("Pressure dew point", "°C", -70, -20), ("Inlet temperature", "°C", None, 50)],
        DESICCANT_CHECKS,
    ),
    DemoProduct(
        "Vayu D150",
        "Desiccant dryer",
        {
            "Air flow": "150 cfm",
            "Pressure dew point": "−70 °C",
            "Maximum pressure": "16 bar",
            "Desiccant": "Molecular sieve",
            "Weight": "210 kg",
        },
        [("Pressure dew point", "°C", -70, -20), ("Inlet temperature", "°C", None, 50)],
        DESICCANT_CHECKS,
    ),
]


def seed_catalog() -> None:
    for demo in PRODUCTS:
        photo_name = f"{slugify(demo.model)}.png"
        parameter_items = [build_parameter_item(row) for row in [*demo.ranges, AMBIENT_RANGE]]
        checklist_items = [{"key": build_key(label), "label": label} for label in demo.checks]
        Product.objects.create(
            model=demo.model,
            category=demo.category,
            spec_line=" · ".join(list(demo.specs.values())[:3]),
            spec_rows=list(demo.specs.items()),
            photo=ContentFile((ARTWORK_DIRECTORY / photo_name).read_bytes(), photo_name),
            parameter_template=ParameterTemplate.objects.create(
                name=f"{demo.model} readings", items=parameter_items
            ),
            checklist_template=ChecklistTemplate.objects.create(
                name=f"{demo.model} checklist", items=checklist_items
            ),
        )


def build_parameter_item(row: Range) -> ParameterItem:
    label, unit, minimum, maximum = row
    return ParameterItem(
        key=build_key(label),
        label=label,
        unit=unit,
        min=minimum,
        max=maximum,
        required=row != AMBIENT_RANGE,
    )


def build_key(label: str) -> str:
    return slugify(label).replace("-", "_")
