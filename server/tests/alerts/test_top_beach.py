from datetime import datetime, timedelta

import pytest

from tests.alerts.helpers import load_alert_ids, load_alerts, publish_records, run_time_based_rules
from tests.builders import NOW, TODAY, build_beach_rank

pytestmark = pytest.mark.usefixtures("database")

YESTERDAY = TODAY - timedelta(days=1)
TOMORROW = TODAY + timedelta(days=1)


def test_first_list_sends_no_alert():
    publish_records(build_beach_rank())

    assert load_alert_ids() == []


@pytest.mark.parametrize("previous_date", [YESTERDAY, TODAY])
def test_same_beach_sends_no_alert(previous_date):
    publish_records(build_beach_rank(date=previous_date))

    publish_records(build_beach_rank(reason="Still calm"))

    assert load_alert_ids() == []


@pytest.mark.parametrize("previous_date", [YESTERDAY, TODAY])
def test_different_beach_alerts(previous_date):
    publish_records(build_beach_rank(date=previous_date))

    publish_records(build_beach_rank(beach_id="xi"))

    assert load_alert_ids() == ["topbeach-2027-06-29-xi"]


def test_change_at_rank_2_sends_no_alert():
    publish_records(build_beach_rank(), build_beach_rank(rank=2, beach_id="xi"))

    publish_records(build_beach_rank(), build_beach_rank(rank=2, beach_id="skala"))

    assert load_alert_ids() == []


def test_each_beach_alerts_once_a_day():
    for beach_id in ("myrtos", "xi", "myrtos", "xi", "myrtos"):
        publish_records(build_beach_rank(beach_id=beach_id))

    assert load_alert_ids() == ["topbeach-2027-06-29-myrtos", "topbeach-2027-06-29-xi"]


def test_list_published_ahead_alerts_at_8_on_its_day():
    evaluation_time = datetime.fromisoformat("2027-06-30T08:00:00+03:00")
    publish_records(build_beach_rank(), build_beach_rank(date=TOMORROW, beach_id="xi"))

    for seconds in (-1, 0, 1):
        run_time_based_rules(evaluation_time + timedelta(seconds=seconds))

    assert [alert.created_at for alert in load_alerts()] == [evaluation_time]


def test_correcting_an_earlier_list_sends_no_alert():
    publish_records(build_beach_rank(date=YESTERDAY), build_beach_rank())

    publish_records(build_beach_rank(date=YESTERDAY, beach_id="xi"))
    run_time_based_rules(NOW)

    assert load_alert_ids() == []
