from datetime import datetime

from sqlalchemy import false
from sqlalchemy.orm import Mapped, mapped_column

from fanari.content.content_row import ContentRow


class CameraRow(ContentRow):
    __tablename__ = "cameras"

    name: Mapped[str]
    thumb_url: Mapped[str | None]
    stream_url: Mapped[str]
    online: Mapped[bool]

    # An editor's decision. Polls and playlist checks do not change it.
    is_flagged_offline: Mapped[bool] = mapped_column(server_default=false())
    # The result of the latest playlist check.
    is_stream_down: Mapped[bool] = mapped_column(server_default=false())
    # The playlist's digest and the time it last differed, which reveal a frozen stream.
    playlist_hash: Mapped[str | None]
    playlist_changed_at: Mapped[datetime | None]

    @property
    def is_watchable(self) -> bool:
        return self.online and not self.is_flagged_offline and not self.is_stream_down
