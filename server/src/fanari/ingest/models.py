from sqlalchemy.orm import Mapped, mapped_column

from fanari.core.database import Base


class SourceRow(Base):
    __tablename__ = "sources"

    id: Mapped[int] = mapped_column(primary_key=True)
