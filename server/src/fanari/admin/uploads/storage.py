import hashlib
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

FILE_NAME_PATTERN = r"^[0-9a-f]{32}\.webp$"


async def store_image(content: bytes, upload_directory: Path) -> str:
    """Return the file's name. It is a digest of `content`, so clients may cache it forever."""
    file_name = f"{hashlib.sha256(content).hexdigest()[:32]}.webp"
    temporary_path = upload_directory / f"{uuid4().hex}.partial"
    await aiofiles.os.makedirs(upload_directory, exist_ok=True)
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
    await aiofiles.os.replace(temporary_path, upload_directory / file_name)
    return file_name
