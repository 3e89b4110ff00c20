import logging

from fanari.core.logging_config import RepeatFilter


def filter_records(*record_fields):
    repeat_filter = RepeatFilter()
    defaults = {"msg": "task failed: %s", "created": 1000}
    return [
        repeat_filter.filter(logging.makeLogRecord(defaults | fields)) for fields in record_fields
    ]


def test_repeated_message_passes_once_in_60_seconds():
    results = filter_records({"created": 1000}, {"created": 1059.9}, {"created": 1060})

    assert results == [True, False, True]


def test_different_message_passes_at_once():
    assert filter_records({}, {"msg": "task not enqueued: %s"}) == [True, True]


def test_different_exception_type_passes_at_once():
    results = filter_records(
        {"exc_info": (ConnectionError, None, None)}, {"exc_info": (KeyError, None, None)}
    )

    assert results == [True, True]
