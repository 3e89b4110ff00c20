import re
from urllib.parse import urljoin, urlsplit

MASK = "***"
# Any other query parameter could be a secret.
PUBLIC_PARAMETERS = {"cat", "categories", "feed", "format", "ical", "lang", "rest_route", "tags"}
# Google Calendar puts its secret in the path.
PRIVATE_CALENDAR_TOKEN = re.compile(r"(?<=/private-)[0-9a-f]{16,}")


def remove_credentials(url: str) -> str:
    """Return `url` without its userinfo, query and fragment."""
    parts = urlsplit(url)
    host = parts.netloc.rpartition("@")[2]
    return f"{parts.scheme}://{host}{PRIVATE_CALENDAR_TOKEN.sub(MASK, parts.path)}"


def redact_url(url: str) -> str:
    """Return the form of a source's URL that may be shown and logged."""
    parameters = [redact_parameter(text) for text in urlsplit(url).query.split("&") if text]
    return remove_credentials(url) + ("?" if parameters else "") + "&".join(parameters)


def redact_parameter(parameter: str) -> str:
    name, _, value = parameter.partition("=")
    if name in PUBLIC_PARAMETERS and "=" not in value:
        return parameter
    # Without a value, the name itself is the token. Base64 padding is not a value.
    return f"{name}={MASK}" if value.strip("=") else MASK


def resolve_url(url: str, base_url: str) -> str:
    """Make `url` absolute. A malformed one is returned as it is, for validation to report."""
    try:
        return urljoin(base_url, url.strip())
    except ValueError:
        return url


def resolve_media_url(url: str, base_url: str) -> str:
    """Resolve `url`, and upgrade it if `base_url` is https: phones refuse cleartext media."""
    absolute_url = resolve_url(url, base_url)
    if not base_url.startswith("https:"):
        return absolute_url
    # An explicit port serves one protocol, so such a URL cannot be upgraded.
    return re.sub(r"^http://(?=[^/:?#]+(?:[/?#]|$))", "https://", absolute_url, flags=re.I)


def get_http_host(url: str) -> str | None:
    try:
        parts = urlsplit(url)
    except ValueError:
        return None
    return parts.hostname if parts.scheme in {"http", "https"} else None
