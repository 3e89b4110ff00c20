import pytest


@pytest.mark.parametrize(
    ("path", "parameter", "value"),
    [
        ("/articles", "page", "0"),
        ("/articles", "page", "9" * 30),
        ("/articles", "size", "101"),
        ("/flights", "date", "29/06/2027"),
        ("/cruise", "week", "9999-12-31"),
        ("/quakes", "since", "2027-06-29T10:00:00"),
        ("/quakes", "minMag", "nan"),
        ("/daily/archive", "page", "first"),
    ],
)
def test_bad_parameter_is_named_in_a_422(client, path, parameter, value):
    response = client.get(path, params={parameter: value})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
    assert response.json()["detail"].startswith(f"{parameter}: ")


def test_unknown_route_is_not_reported_as_a_removed_record(client):
    assert client.get("/v2/events/e1").json()["code"] == "route_not_found"


def test_body_over_the_limit_is_refused(client):
    response = client.put("/push/subscriptions", json={"token": "a" * 1024 * 1024})

    assert response.status_code == 413
