from collections.abc import Collection
from datetime import datetime
from typing import TypeVar

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    ForeignKey,
    Select,
    SQLColumnExpression,
    Text,
    any_,
    cast,
    false,
    func,
    select,
)
from sqlalchemy.orm import Mapped, Session, mapped_column

from fanari.core.database import Base
from fanari.core.errors import NotFoundError


class ContentRow(Base):
    """The bookkeeping columns of every content table."""

    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True)
    # Null for a record that an editor entered, or whose source was removed.
    source_id: Mapped[int | None] = mapped_column(ForeignKey("sources.id", ondelete="SET NULL"))
    # A digest of the record's fields: an equal digest means that there is nothing to write.
    content_hash: Mapped[str]
    # The record is no longer at its source.
    is_missing: Mapped[bool] = mapped_column(server_default=false())
    # An editor hid the record. Polls do not change this.
    is_hidden: Mapped[bool] = mapped_column(server_default=false())
    # Incremented by each change, to detect a stale edit.
    version: Mapped[int] = mapped_column(server_default="1")
    changed_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The editor's email address, or null for a change from a source.
    changed_by: Mapped[str | None]


RowT = TypeVar("RowT", bound=ContentRow)


def select_visible_rows(model: type[RowT]) -> Select[tuple[RowT]]:
    return select(model).where(~model.is_missing, ~model.is_hidden)


def get_visible_row(session: Session, model: type[RowT], row_id: str) -> RowT:
    row = session.scalar(select_visible_rows(model).where(model.id == row_id))
    if row is None:
        raise NotFoundError(f"record of {model.__tablename__}", row_id)
    return row


def match_ids(column: SQLColumnExpression[str], row_ids: Collection[str]) -> ColumnElement[bool]:
    """Like `column.in_(row_ids)`, with one parameter. PostgreSQL accepts at most 65,535."""
    return column == any_(cast(list(row_ids), ARRAY(Text)))
