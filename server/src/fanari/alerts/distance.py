from math import asin, cos, radians, sin, sqrt

from fanari.core.geography import Point

EARTH_RADIUS_KM = 6371


def calculate_distance_km(start: Point, end: Point) -> float:
    """Return the haversine distance."""
    lat_term = sin(radians(end.lat - start.lat) / 2) ** 2
    lon_term = sin(radians(end.lon - start.lon) / 2) ** 2
    haversine = lat_term + cos(radians(start.lat)) * cos(radians(end.lat)) * lon_term
    return 2 * EARTH_RADIUS_KM * asin(sqrt(haversine))
