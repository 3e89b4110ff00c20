from dataclasses import dataclass

from fanari.alerts.settings import AlertLanguage, get_alert_settings
from fanari.core.island import MAIN_TOWN_NAMES


@dataclass(frozen=True)
class AlertTemplates:
    breaking_title: str
    quake_title: str
    quake_distance: str
    quake_depth: str
    event_title: str
    cruise_title: str
    cruise_stay: str
    cruise_capacity: str
    top_beach_title: str
    main_town: str
    decimal_separator: str
    thousands_separator: str
    # From Monday.
    weekday_names: list[str]
    month_names: list[str]


ENGLISH = AlertTemplates(
    breaking_title="Breaking news",
    quake_title="Magnitude {magnitude} earthquake",
    quake_distance="{distance_km} km from {town}",
    quake_depth="{depth_km} km deep",
    event_title="New event: {title}",
    cruise_title="{ship} arrives at {time}",
    cruise_stay="In {town} until {time}",
    cruise_capacity="Up to {capacity} passengers",
    top_beach_title="Today’s top beach: {name}",
    main_town=MAIN_TOWN_NAMES["en"],
    decimal_separator=".",
    thousands_separator=",",
    weekday_names=["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"],
    month_names="Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(),  # noqa: SIM905
)

GREEK = AlertTemplates(
    breaking_title="Έκτακτη είδηση",
    quake_title="Σεισμός μεγέθους {magnitude}",
    quake_distance="{distance_km} χλμ. από {town}",
    quake_depth="Βάθος {depth_km} χλμ.",
    event_title="Νέα εκδήλωση: {title}",
    cruise_title="Το {ship} φτάνει στις {time}",
    cruise_stay="{town}, έως {time}",
    cruise_capacity="Έως {capacity} επιβάτες",
    top_beach_title="Η παραλία της ημέρας: {name}",
    main_town=MAIN_TOWN_NAMES["el"],
    decimal_separator=",",
    thousands_separator=".",
    weekday_names=["Δευ", "Τρί", "Τετ", "Πέμ", "Παρ", "Σάβ", "Κυρ"],
    month_names="Ιαν Φεβ Μαρ Απρ Μαΐ Ιουν Ιουλ Αυγ Σεπ Οκτ Νοε Δεκ".split(),  # noqa: SIM905
)

TEMPLATES_BY_LANGUAGE: dict[AlertLanguage, AlertTemplates] = {"en": ENGLISH, "el": GREEK}


def get_templates() -> AlertTemplates:
    return TEMPLATES_BY_LANGUAGE[get_alert_settings().alert_language]
