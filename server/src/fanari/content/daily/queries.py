from datetime import date

from sqlalchemy.orm import Session

from fanari.content.content_row import select_visible_rows
from fanari.content.daily.models import DailyInfoRow
from fanari.content.daily.name_days import calculate_name_days
from fanari.content.daily.schemas import DailyInfo
from fanari.content.daily.word_rotation import choose_word_date

ARCHIVE_PAGE_SIZE = 100


def find_entry(session: Session, island_date: date) -> DailyInfoRow | None:
    return session.scalar(select_visible_rows(DailyInfoRow).where(DailyInfoRow.date == island_date))


def find_word_entry(session: Session, today: date) -> DailyInfoRow | None:
    statement = (
        select_visible_rows(DailyInfoRow)
        .with_only_columns(DailyInfoRow.date, DailyInfoRow.word)
        .where(DailyInfoRow.word != "")
    )
    word_date = choose_word_date(dict(session.execute(statement).tuples().all()), today)
    return find_entry(session, word_date) if word_date else None


def find_daily_info(session: Session, today: date) -> DailyInfo | None:
    entry = find_entry(session, today)
    name_days = entry.name_days if entry and entry.name_days else calculate_name_days(today)
    word_entry = entry if entry and entry.word else find_word_entry(session, today)
    if word_entry:
        return DailyInfo.from_row(word_entry, date=today, name_days=name_days)
    if name_days:
        return DailyInfo(date=today, name_days=name_days, word="", meaning="", example="")
    return None


def find_past_words(session: Session, *, today: date, page: int) -> list[DailyInfo]:
    statement = (
        select_visible_rows(DailyInfoRow)
        .where(DailyInfoRow.date < today, DailyInfoRow.word != "")
        .order_by(DailyInfoRow.date.desc())
        .offset((page - 1) * ARCHIVE_PAGE_SIZE)
        .limit(ARCHIVE_PAGE_SIZE)
    )
    return [DailyInfo.from_row(row) for row in session.scalars(statement)]
