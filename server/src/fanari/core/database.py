from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum
from functools import cache

from pydantic_core import to_json
from sqlalchemy import URL, DateTime, Engine, Enum, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Session, registry

from fanari.core.settings import get_settings

AFTER_COMMIT_KEY = "after_commit_callbacks"

ENGINE_OPTIONS = {
    # A statement's parameters include push tokens, which must stay out of error messages.
    "hide_parameters": True,
    "json_serializer": to_json,
    "pool_pre_ping": True,
    "pool_timeout": 5,
    "connect_args": {"connect_timeout": 2, "tcp_user_timeout": 5000, "options": "-c timezone=UTC"},
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # Stored as text, so that a new member needs no migration.
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=40,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


def get_database_url() -> URL:
    return make_url(get_settings().database_url).set(drivername="postgresql+psycopg")


@cache
def get_engine() -> Engine:
    return create_engine(get_database_url(), **ENGINE_OPTIONS)


@contextmanager
def open_session() -> Iterator[Session]:
    """Run the block in one transaction, then the callbacks given to `run_after_commit`."""
    with Session(get_engine(), expire_on_commit=False) as session, session.begin():
        yield session
    for callback in session.info.get(AFTER_COMMIT_KEY, []):
        callback()


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)
