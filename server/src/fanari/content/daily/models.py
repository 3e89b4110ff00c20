import datetime as dt

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from fanari.content.content_row import ContentRow


class DailyInfoRow(ContentRow):
    __tablename__ = "daily_info"

    date: Mapped[dt.date] = mapped_column(index=True)
    name_days: Mapped[list[str]] = mapped_column(ARRAY(Text))
    word: Mapped[str]
    meaning: Mapped[str]
    example: Mapped[str]
