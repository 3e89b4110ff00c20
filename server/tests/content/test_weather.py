from datetime import timedelta

from tests.builders import TODAY, build_weather, insert_records


def test_weather_is_null_before_the_first_record(client):
    assert client.get("/weather").json() is None


def test_forecast_is_served_as_stored(client):
    forecast = [{"date": "2027-06-30", "minC": 22, "maxC": 31, "icon": "dust"}]
    insert_records(build_weather(forecast=forecast))

    assert client.get("/weather").json()["forecast"] == forecast


def test_earlier_day_is_served_instead_of_a_future_one(client):
    insert_records(
        build_weather(date=TODAY - timedelta(days=1)), build_weather(date=TODAY + timedelta(days=1))
    )

    assert client.get("/weather").json()["date"] == "2027-06-28"
