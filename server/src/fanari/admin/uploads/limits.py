from dataclasses import dataclass

from fastapi import HTTPException, UploadFile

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
            raise HTTPException(413)
        return content
