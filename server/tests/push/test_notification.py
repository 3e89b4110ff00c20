from fanari.push.notification import encode_within_limit
from tests.push.builders import build_notification


def encode_text(notification):
    return f"{notification.title}|{notification.body}".encode()


def test_payload_at_the_limit_is_unchanged():
    notification = build_notification(title="T", body="α" * 2047)

    assert len(encode_within_limit(notification, encode_text)) == 4096


def test_long_greek_body_is_shortened_with_an_ellipsis():
    notification = build_notification(title="T", body="α" * 2048)

    assert encode_within_limit(notification, encode_text).decode() == f"T|{'α' * 2028}…"


def test_long_title_is_shortened_instead_of_a_short_body():
    notification = build_notification(title="α" * 2048, body="B")

    assert encode_within_limit(notification, encode_text).decode() == f"{'α' * 2028}…|B"
