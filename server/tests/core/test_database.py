import pytest

from fanari.core.database import open_session, run_after_commit


def test_callback_runs_after_the_commit(database):
    steps = []

    with open_session() as session:
        run_after_commit(session, lambda: steps.append("callback"))
        steps.append("transaction")

    assert steps == ["transaction", "callback"]


def test_callback_is_dropped_with_a_rolled_back_transaction(database):
    steps = []

    def run_failing_transaction():
        with open_session() as session:
            run_after_commit(session, lambda: steps.append("callback"))
            raise RuntimeError

    with pytest.raises(RuntimeError):
        run_failing_transaction()

    assert steps == []
