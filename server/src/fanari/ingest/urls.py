import re
from urllib.parse import urljoin, urlsplit

MASK = "***"
# Any other query parameter could be a secret.
PUBLIC_PARAMETERS = {"cat", "categories", "feed", "format", "ical", "lang", "rest_route", "tags"}
# Private calendars, published spreadsheets and members' podcasts put their secret in the path.
PATH_WORD = re.compile(r"[\w=-]+")
# A UUID, or 16 letters and digits in a row with a digit among them.
TOKEN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}|(?=[a-z]{0,15}\d)[a-z0-9]{16}", re.I)


def remove_credentials(url: str) -> str:
    """Return `url` without its userinfo, query, fragment and the tokens in its path."""
    parts = urlsplit(url)
    host = parts.netloc.rpartition("@")[2]
    return f"{parts.scheme}://{host}{PATH_WORD.sub(mask_token, parts.path)}"


def mask_token(word: re.Match[str]) -> str:
    return MASK if TOKEN.search(word[0]) else word[0]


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
