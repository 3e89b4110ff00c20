import re
from dataclasses import asdict
from pathlib import Path

from pydantic.alias_generators import to_snake

from fanari.core.island import ISLAND_TIME_ZONE, MAIN_TOWN, MAIN_TOWN_NAMES, QUAKE_REGION

APP_CONFIG = (Path(__file__).parents[3] / "mobile/src/config/island.ts").read_text("utf-8")


def test_app_has_the_same_time_zone():
    assert f"timeZone: '{ISLAND_TIME_ZONE.key}'" in APP_CONFIG


def test_app_has_the_same_main_town_names():
    assert "{{ en: '{en}', el: '{el}' }}".format(**MAIN_TOWN_NAMES) in APP_CONFIG


def test_app_has_the_same_coordinates():
    numeric_properties = re.findall(r"(\w+): (-?[\d.]+)", APP_CONFIG)

    app_coordinates = {to_snake(name): float(value) for name, value in numeric_properties}

    assert app_coordinates == asdict(MAIN_TOWN) | asdict(QUAKE_REGION)
