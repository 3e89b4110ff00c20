from dataclasses import dataclass

from fastapi import UploadFile

from fanari.core.errors import ApiError

MULTIPART_OVERHEAD_BYTES = 64 * 1024


@dataclass(frozen=True)
class FileSizeLimit:
    max_megabytes: int

    @property
    def max_bytes(self) -> int:
        return self.max_megabytes * 1024 * 1024

    @property
    def max_body_bytes(self) -> int:
        return self.max_bytes + MULTIPART_OVERHEAD_BYTES

    def read_file(self, file: UploadFile) -> bytes:
        content = file.file.read(self.max_bytes + 1)
        if len(content) > self.max_bytes:
            # The same code as FastAPI's own refusal of a body past `max_body_bytes`.
            raise ApiError(413, "content_too_large", f"file exceeds max_bytes={self.max_bytes}")
        return content
