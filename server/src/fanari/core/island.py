"""The island's constants. mobile/src/config/island.ts holds the same values for the app."""

from zoneinfo import ZoneInfo

from fanari.core.geography import Bounds, Point

ISLAND_TIME_ZONE = ZoneInfo("Europe/Athens")
MAIN_TOWN = Point(lat=38.1811, lon=20.489)
MAIN_TOWN_NAMES = {"en": "Argostoli", "el": "Αργοστόλι"}
QUAKE_REGION = Bounds(min_lat=37.2, max_lat=39.2, min_lon=19.3, max_lon=21.7)
