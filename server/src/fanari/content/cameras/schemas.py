from fanari.content.record import IdentifiedRecord
from fanari.core.schemas import PublicUrl, RequiredText


class Camera(IdentifiedRecord):
    name: RequiredText
    thumb_url: PublicUrl | None = None
    stream_url: PublicUrl
    online: bool
