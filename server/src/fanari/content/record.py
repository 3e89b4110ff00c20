from abc import abstractmethod
from typing import Annotated, Self, cast

from pydantic import StringConstraints

from fanari.core.schemas import ApiModel

RECORD_ID_PATTERN = r"^[A-Za-z0-9_-][A-Za-z0-9._-]{0,127}$"
SINGLETON_ID = "current"

RecordId = Annotated[str, StringConstraints(pattern=RECORD_ID_PATTERN)]


class Record(ApiModel):
    """Published content. Each field has a column of the same name in the type's table."""

    @classmethod
    def from_row(cls, row: object, **overrides: object) -> Self:
        """Skips validation, so that a limit tightened after a row was stored fails no list."""
        values = {name: getattr(row, name) for name in cls.model_fields}
        values.update(overrides)
        return cast(Self, cls.model_construct(**values))

    @abstractmethod
    def get_row_id(self) -> str:
        """Return the primary key of the row that stores this record."""


class IdentifiedRecord(Record):
    id: RecordId

    def get_row_id(self) -> str:
        return self.id


class SingletonRecord(Record):
    def get_row_id(self) -> str:
        return SINGLETON_ID
