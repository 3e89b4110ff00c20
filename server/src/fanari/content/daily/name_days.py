"""The Greek Orthodox name days of common names."""

import tomllib
from datetime import date, timedelta
from importlib.resources import files

from dateutil.easter import EASTER_ORTHODOX, easter

CALENDAR = tomllib.loads((files("fanari.content.daily") / "name_days.toml").read_text("utf-8"))


def calculate_name_days(day: date) -> list[str]:
    easter_sunday = easter(day.year, EASTER_ORTHODOX)
    names: list[str] = []
    for feast, feast_date in calculate_transferable_feasts(easter_sunday).items():
        if feast_date == day:
            names += CALENDAR["transferable"][feast]
    names += CALENDAR["days_from_easter"].get(str((day - easter_sunday).days), [])
    names += CALENDAR["fixed"].get(f"{day:%m-%d}", [])
    return list(dict.fromkeys(names))


def calculate_transferable_feasts(easter_sunday: date) -> dict[str, date]:
    """George and Mark are not celebrated in Lent, so a late Easter moves them."""
    april_23 = date(easter_sunday.year, 4, 23)
    april_25 = date(easter_sunday.year, 4, 25)
    return {
        "george": easter_sunday + timedelta(days=1) if easter_sunday >= april_23 else april_23,
        "mark": easter_sunday + timedelta(days=2) if easter_sunday > april_23 else april_25,
    }
