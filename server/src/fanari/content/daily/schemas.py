from pydantic import Field

from fanari.content.record import Record
from fanari.core.schemas import IslandDate, RequiredText, ShortText


class DailyInfo(Record):
    date: IslandDate
    name_days: list[RequiredText] = Field(max_length=200)
    word: ShortText = Field(description="Empty if there is no word.")
    meaning: ShortText
    example: ShortText

    def get_row_id(self) -> str:
        return self.date.isoformat()
