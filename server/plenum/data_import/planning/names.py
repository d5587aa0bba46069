import re
from collections.abc import Iterable
from typing import Generic

from plenum.data_import.parsing.cells import clean_text
from plenum.data_import.planning.plan import Record

# A separator between two digits is significant: S2.2 is not S22.
INSIGNIFICANT_SEPARATOR = re.compile(r"(?<!\d)[\s.,'’\"“”–-]|[\s.,'’\"“”–-](?!\d)")


def normalize_name(name: str) -> str:
    """Return a key that ignores case, spacing and punctuation: "Pvt. Ltd." equals "PVT LTD"."""
    return INSIGNIFICANT_SEPARATOR.sub("", clean_text(name).casefold())


class NameIndex(Generic[Record]):
    """Finds records by name or, after a rename in the app, by a name from an earlier import."""

    def __init__(self) -> None:
        self.records_by_name: dict[str, list[Record]] = {}
        self.records_by_former_name: dict[str, list[Record]] = {}

    def add_record(self, record: Record, name: str, former_names: Iterable[str] = ()) -> None:
        self.records_by_name.setdefault(normalize_name(name), []).append(record)
        for key in set(map(normalize_name, former_names)):
            self.records_by_former_name.setdefault(key, []).append(record)

    def find_records(self, name: str, preferred_record: Record | None = None) -> list[Record]:
        """Return the records that match name, or only preferred_record if it is one of them."""
        key = normalize_name(name)
        current_matches = self.records_by_name.get(key, [])
        former_matches = self.records_by_former_name.get(key, [])
        for record in current_matches + former_matches:
            if record == preferred_record:
                return [record]
        return current_matches or former_matches
