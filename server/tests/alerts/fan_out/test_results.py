from datetime import timedelta

import pytest

from fanari.alerts.fan_out.results import calculate_retry_delay


@pytest.mark.parametrize(
    ("min_delay_seconds", "attempt_count", "jitter", "expected_seconds"),
    [(1, 1, 0, 1), (1, 4, 0, 8), (1, 500, 0, 120), (900, 9, 0, 900), (10, 1, 1, 12)],
)
def test_retry_delay(min_delay_seconds, attempt_count, jitter, expected_seconds):
    min_delay = timedelta(seconds=min_delay_seconds)

    delay = calculate_retry_delay(min_delay, attempt_count, jitter=jitter)

    assert delay == timedelta(seconds=expected_seconds)
