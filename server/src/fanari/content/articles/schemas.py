from typing import Annotated

from pydantic import Field

from fanari.content.record import IdentifiedRecord
from fanari.core.schemas import HtmlText, LongText, PublicUrl, RequiredText, ShortText, UtcDateTime


class Article(IdentifiedRecord):
    title: RequiredText
    excerpt: LongText
    body_html: HtmlText
    image_url: PublicUrl | None = None
    category: Annotated[ShortText, Field(max_length=200)]
    author: ShortText
    published_at: UtcDateTime
    priority: int = Field(ge=-1_000_000, le=1_000_000, description="Higher is more important.")
    url: PublicUrl
    is_breaking: bool = False
