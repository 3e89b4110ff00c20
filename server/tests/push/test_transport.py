import asyncio

from fanari.push.sender import SENT, SendOutcome
from fanari.push.transport import MAX_REQUESTS_IN_FLIGHT, send_concurrently


def test_request_error_is_reported_by_type_for_its_token_only():
    async def send_request(token):
        if token == "t2":
            raise RuntimeError(f"error sending request for /3/device/{token}")
        return SENT

    results = asyncio.run(send_concurrently(send_request, ["t1", "t2", "t3"]))

    assert [result.error_code for result in results] == [None, "RuntimeError", None]


def test_timeout_defers_the_tokens_that_were_not_attempted():
    attempted_tokens = []

    async def send_request(token):
        attempted_tokens.append(token)
        await asyncio.sleep(0)
        raise TimeoutError

    results = asyncio.run(send_concurrently(send_request, ["t"] * 3000))

    assert len(attempted_tokens) == MAX_REQUESTS_IN_FLIGHT
    assert [result.outcome for result in results] == [SendOutcome.RETRYABLE] * 3000
