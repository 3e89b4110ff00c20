from collections import OrderedDict
from collections.abc import Mapping
from datetime import date, timedelta


def choose_word_date(words_by_date: Mapping[date, str], today: date) -> date | None:
    """Return the date of the scheduled entry whose word is shown `today`.

    A day with no word reuses the one shown longest ago. Replaying the days since the first entry
    gives every process the same answer, with nothing stored.
    """
    # Least recently shown first.
    entry_dates_by_word: OrderedDict[str, date] = OrderedDict()
    day = min(words_by_date, default=date.max)
    while day <= today:
        if day in words_by_date:
            word = words_by_date[day]
            entry_dates_by_word[word] = day
        else:
            word = next(iter(entry_dates_by_word))
        entry_dates_by_word.move_to_end(word)
        day += timedelta(days=1)
    return next(reversed(entry_dates_by_word.values()), None)
