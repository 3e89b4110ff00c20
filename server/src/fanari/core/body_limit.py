from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fanari.core.errors import ErrorResponse, build_error_response

CONTENT_TOO_LARGE = ErrorResponse(
    code="content_too_large", detail="request body exceeds the route's max_body_size"
)


class BodyLimitErrorMiddleware:
    """Gives a 413 the usual error body. Starlette sends it as text, past the error handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == 413:
                is_replaced = True
                await build_error_response(413, CONTENT_TOO_LARGE)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
