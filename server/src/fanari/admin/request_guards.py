"""Dependencies of every /admin route."""

from fastapi import Request, Response

from fanari.admin.settings import get_backoffice_config
from fanari.core.errors import ApiError

SAFE_METHODS = {"GET", "HEAD"}


def is_cross_origin(request: Request) -> bool:
    if fetch_site := request.headers.get("sec-fetch-site"):
        return fetch_site != "same-origin"
    # Older browsers send only Origin. A request with neither header is not from a browser.
    return request.headers.get("origin") not in (None, get_backoffice_config().public_origin)


async def reject_cross_origin_write(request: Request) -> None:
    """Prevent CSRF, also from sibling subdomains, which the SameSite cookie attribute trusts."""
    if request.method not in SAFE_METHODS and is_cross_origin(request):
        raise ApiError(403, "cross_origin_request", "a write must come from the server's origin")


async def forbid_caching(response: Response) -> None:
    response.headers["Cache-Control"] = "no-store"
