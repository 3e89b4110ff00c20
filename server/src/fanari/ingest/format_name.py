from enum import StrEnum


class FormatName(StrEnum):
    RECORDS = "records"
    WORDPRESS = "wordpress"
    RSS = "rss"
    FDSN_TEXT = "fdsn-text"
    ICALENDAR = "icalendar"
    PODCAST = "podcast"
    ICECAST = "icecast"
    SHEET = "sheet"
