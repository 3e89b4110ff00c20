from datetime import date, timedelta

import pytest

from fanari.content.daily.name_days import calculate_name_days


def find_name_dates(name, year):
    days = (date(year, 1, 1) + timedelta(days=offset) for offset in range(365))
    return [f"{day:%m-%d}" for day in days if name in calculate_name_days(day)]


def test_fixed_feasts_keep_their_dates():
    assert find_name_dates("Γεράσιμος", 2027) == ["08-16", "10-20"]


def test_movable_feast_follows_the_orthodox_easter():
    assert find_name_dates("Λάμπρος", 2027) == ["05-02"]


# Orthodox Easter: 22 April 1984, 23 April 2006, 24 April 2022, 2 May 2027.
@pytest.mark.parametrize(("year", "expected"), [(1984, "04-23"), (2006, "04-24"), (2027, "05-03")])
def test_george_moves_when_easter_is_on_or_after_23_april(year, expected):
    assert find_name_dates("Γιώργος", year) == [expected]


@pytest.mark.parametrize(("year", "expected"), [(1984, "04-25"), (2022, "04-26"), (2027, "05-04")])
def test_mark_moves_when_easter_is_after_23_april(year, expected):
    assert find_name_dates("Μάρκος", year) == [expected]
