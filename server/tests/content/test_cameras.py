import pytest

from tests.builders import build_camera, insert_records


def test_healthy_camera_is_online(client):
    insert_records(build_camera())

    assert client.get("/cameras").json()[0]["online"] is True


@pytest.mark.parametrize(
    "columns", [{"online": False}, {"is_flagged_offline": True}, {"is_stream_down": True}]
)
def test_any_offline_flag_makes_a_camera_offline(client, columns):
    insert_records(build_camera(), **columns)

    assert client.get("/cameras").json()[0]["online"] is False
