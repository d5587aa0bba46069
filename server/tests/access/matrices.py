"""Reads the matrix files in this directory."""

from pathlib import Path

ACTORS = [
    "anonymous",
    "visitor",
    "unconfirmed",
    "customer",
    "other_customer",
    "coordinator",
    "engineer",
    "other_engineer",
    "sales",
    "other_sales",
]


def load_matrix(file_name):
    """Return {label: {actor: cell}}. A line has a label, then one cell for each of ACTORS."""
    matrix = {}
    for line in Path(__file__).with_name(file_name).read_text().splitlines():
        if line and not line.startswith("#"):
            label, *cells = line.rsplit(maxsplit=len(ACTORS))
            matrix[" ".join(label.split())] = dict(zip(ACTORS, cells, strict=True))
    return matrix


ENDPOINT_MATRIX = load_matrix("endpoints.txt")
COUNT_MATRIX = load_matrix("counts.txt")
TABLE_MATRIX = load_matrix("tables.txt")


def list_permitted_actors(endpoint):
    return [actor for actor, status in ENDPOINT_MATRIX[endpoint].items() if status.startswith("2")]
