import re
import textwrap
import unicodedata

from fanari.ingest.html_sanitizer import parse_html_body

EXCERPT_LENGTH = 300
LINE_BREAKS = {
    "br, li, tr, div": "\n",
    "p, ul, ol, table, blockquote, figure, h1, h2, h3, h4, h5, h6": "\n\n",
    "td, th": " ",
}


def convert_html_to_text(content: str) -> str:
    """Return the text of `content`, with its lines and paragraphs."""
    body = parse_html_body(content)
    for selector, separator in LINE_BREAKS.items():
        for element in body.css(selector):
            element.insert_after(separator)
    text = unicodedata.normalize("NFC", body.text())
    lines = (" ".join(line.split()) for line in text.splitlines())
    return re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()


def convert_html_to_line(content: str) -> str:
    return " ".join(convert_html_to_text(content).split())


def build_excerpt(content: str) -> str:
    # WordPress ends its automatic excerpts with this marker.
    text = convert_html_to_line(content).replace(" […]", "…")
    return textwrap.shorten(text[: 2 * EXCERPT_LENGTH], EXCERPT_LENGTH, placeholder="…")


def fold_text(text: str) -> str:
    """Remove case and accents, for comparison: Greek capitals are written without accents."""
    characters = unicodedata.normalize("NFKD", text).strip().casefold()
    return "".join(character for character in characters if not unicodedata.combining(character))
