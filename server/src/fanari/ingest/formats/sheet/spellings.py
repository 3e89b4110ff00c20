"""The English and Greek words that a cell may hold. Case, accents and punctuation are ignored."""

from collections.abc import Mapping
from typing import TypeVar

from fanari.content.events.schemas import EventCategory
from fanari.content.flights.schemas import FlightStatus
from fanari.ingest.formats.sheet.table import normalize_spelling

MIN_ABBREVIATION_LENGTH = 2

ValueT = TypeVar("ValueT")


def index_spellings(spellings_by_value: Mapping[ValueT, str]) -> dict[str, ValueT]:
    return {
        normalize_spelling(spelling): value
        for value, spellings in spellings_by_value.items()
        for spelling in spellings.split(",")
    }


def find_abbreviated_name(text: str, numbers_by_name: Mapping[str, int]) -> int | None:
    """Return the number of the name that starts with `text`, unless several numbers match."""
    prefix = normalize_spelling(text)
    numbers = {number for name, number in numbers_by_name.items() if name.startswith(prefix)}
    return numbers.pop() if len(numbers) == 1 and len(prefix) >= MIN_ABBREVIATION_LENGTH else None


TOTAL_LABELS = set(map(normalize_spelling, ["total", "totals", "sum", "σύνολο", "σύνολα"]))

BOOLEANS = index_spellings(
    {
        # A lone "N" is left out: it looks the same as the Greek "Ν", which means yes.
        True: "yes, y, true, 1, ναι, nai, αληθές, αληθής",
        False: "no, false, 0, όχι, oxi, ochi, ψευδές, ψευδής",
    }
)

FLIGHT_STATUSES = index_spellings(
    {
        FlightStatus.SCHEDULED: (
            "scheduled, on time, expected, προγραμματισμένη, αναμένεται, στην ώρα της"
        ),
        FlightStatus.DELAYED: "delayed, delay, καθυστέρηση, με καθυστέρηση, καθυστερημένη",
        FlightStatus.LANDED: "landed, arrived, προσγειώθηκε, αφίχθη, έφτασε",
        FlightStatus.CANCELLED: "cancelled, canceled, ακυρώθηκε, ακύρωση, ακυρωμένη",
        FlightStatus.DIVERTED: "diverted, εκτροπή, εκτράπηκε, αλλαγή προορισμού",
    }
)

EVENT_CATEGORIES = index_spellings(
    {
        EventCategory.CONCERT: "concert, concerts, music, συναυλία, συναυλίες, μουσική",
        EventCategory.THEATRE: "theatre, theater, θέατρο, θεατρική παράσταση",
        EventCategory.FESTIVAL: "festival, festivals, φεστιβάλ, πανηγύρι, πανηγύρια, γιορτή",
        EventCategory.SPORT: "sport, sports, αθλητισμός, αθλητικά",
        EventCategory.OTHER: "other, άλλο, άλλα, άλλη, διάφορα",
    }
)

WEEKDAYS = index_spellings(
    {
        0: "Sunday, Κυριακή",
        1: "Monday, Δευτέρα",
        2: "Tuesday, Τρίτη",
        3: "Wednesday, Τετάρτη",
        4: "Thursday, Πέμπτη",
        5: "Friday, Παρασκευή",
        6: "Saturday, Σάββατο",
    }
)

MONTHS = index_spellings(
    {
        1: "January, Ιανουάριος, Ιανουαρίου",
        2: "February, Φεβρουάριος, Φεβρουαρίου",
        3: "March, Μάρτιος, Μαρτίου",
        4: "April, Απρίλιος, Απριλίου",
        5: "May, Μάιος, Μαΐου",
        6: "June, Ιούνιος, Ιουνίου",
        7: "July, Ιούλιος, Ιουλίου",
        8: "August, Αύγουστος, Αυγούστου",
        9: "September, Σεπτέμβριος, Σεπτεμβρίου",
        10: "October, Οκτώβριος, Οκτωβρίου",
        11: "November, Νοέμβριος, Νοεμβρίου",
        12: "December, Δεκέμβριος, Δεκεμβρίου",
    }
)
