"""Serves the back office's build. It is a separate application, so its middleware is too."""

from collections.abc import Awaitable, Callable
from pathlib import Path

from fastapi import FastAPI, Request, Response
from fastapi.responses import RedirectResponse

MOUNT_PATH = "/backoffice"

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'self'",
        # Records refer to images on any host.
        "img-src 'self' https: http: data: blob:",
        # The toast library injects a style element.
        "style-src 'self' 'unsafe-inline'",
        "font-src 'self' data:",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
        "object-src 'none'",
    ]
)
SECURITY_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Cross-Origin-Opener-Policy": "same-origin",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}


async def add_response_headers(
    request: Request, call_next: Callable[[Request], Awaitable[Response]]
) -> Response:
    response = await call_next(request)
    response.headers.update(SECURITY_HEADERS)
    # Vite puts a digest in the name of every file under assets/.
    is_asset = request.url.path.startswith(f"{MOUNT_PATH}/assets/") and response.status_code < 400
    response.headers["Cache-Control"] = "max-age=31536000, immutable" if is_asset else "no-cache"
    return response


async def redirect_to_index(_request: Request) -> Response:
    return RedirectResponse(f"{MOUNT_PATH}/")


def mount_backoffice(app: FastAPI, build_directory: Path) -> None:
    backoffice = FastAPI(openapi_url=None)
    backoffice.middleware("http")(add_response_headers)
    backoffice.frontend("/", directory=build_directory, fallback="index.html")
    app.add_route(MOUNT_PATH, redirect_to_index, include_in_schema=False)
    app.mount(MOUNT_PATH, backoffice)
