from datetime import date

from sqlalchemy import BigInteger, Identity, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from fanari.core.database import Base
from fanari.push.schemas import PushPlatform


class SubscriptionRow(Base):
    """Everything that the server stores about a device."""

    __tablename__ = "push_subscriptions"

    # A fan-out refers to devices by id, so that a token exists in this table only.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[PushPlatform]
    topics: Mapped[list[str]] = mapped_column(ARRAY(Text))
    confirmed_on: Mapped[date]
