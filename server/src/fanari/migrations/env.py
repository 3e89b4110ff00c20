from alembic import context

# Importing the models fills Base.metadata.
import fanari.admin.models
import fanari.alerts.models
import fanari.content.content_types
import fanari.content.freshness
import fanari.ingest.models
import fanari.push.models  # noqa: F401
from fanari.core.database import Base, get_engine

with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
