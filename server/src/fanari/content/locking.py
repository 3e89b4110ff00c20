from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fanari.content.record_type import RecordType


def lock_record_type(session: Session, record_type: RecordType) -> None:
    """Serialise the writers of `record_type` until the transaction ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"records:{record_type}"))))
