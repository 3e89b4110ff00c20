import re
from collections.abc import Iterable

from fanari.content.events.schemas import EventCategory
from fanari.ingest.plain_text import fold_text

# Word stems, without accents. A "music festival" is a festival, so the order matters.
CATEGORY_STEMS = {
    EventCategory.FESTIVAL: "festival|feast|carnival|panig[iy]r|φεστιβαλ|πανηγυρ|γιορτ|καρναβαλ",
    EventCategory.THEATRE: "theat|drama|comed|musical|θεατρ|κωμωδ",
    EventCategory.CONCERT: "concert|music|recital|συναυλ|μουσικ|ρεσιταλ",
    EventCategory.SPORT: "sport|athlet|football|basketball|regatta|αθλη|ποδοσφαιρ|μπασκετ|σπορ\\b",
}


def map_category(category_names: Iterable[str]) -> EventCategory:
    """Return the category of the first English or Greek name that is recognised."""
    for name in category_names:
        for category, stems in CATEGORY_STEMS.items():
            if re.search(rf"\b({stems})", fold_text(name)):
                return category
    return EventCategory.OTHER
