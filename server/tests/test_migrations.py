from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from fanari.core.database import Base, get_engine


def test_migrations_create_the_tables_of_the_models(database):
    with get_engine().connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []
