import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated

from fastapi import APIRouter, Path, UploadFile
from fastapi.responses import FileResponse

from fanari.admin.settings import get_backoffice_config, get_backoffice_settings
from fanari.admin.uploads.images import MAX_IMAGE_MEGABYTES, decode_image, encode_webp
from fanari.admin.uploads.limits import FileSizeLimit
from fanari.admin.uploads.storage import FILE_NAME_PATTERN, store_image
from fanari.core.errors import NotFoundError, describe_errors
from fanari.core.schemas import ApiModel

IMAGE_LIMIT = FileSizeLimit(MAX_IMAGE_MEGABYTES)
IMAGE_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}

# One image at a time: the largest takes 400 MB of memory to decode.
image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")

router = APIRouter()
public_router = APIRouter()


class UploadedImage(ApiModel):
    url: str


def convert_upload(file: UploadFile) -> bytes:
    return encode_webp(decode_image(IMAGE_LIMIT.read_file(file)))


@router.post(
    "/uploads",
    status_code=201,
    responses=describe_errors(413),
    max_body_size=IMAGE_LIMIT.max_body_bytes,
)
async def upload_image(file: UploadFile) -> UploadedImage:
    """Takes a JPEG, PNG, WebP, AVIF or GIF of up to 20 MB and 100 megapixels.

    Errors: `content_too_large`, `image_too_many_pixels`, `image_unreadable`.
    """
    config = get_backoffice_config()
    content = await asyncio.get_running_loop().run_in_executor(image_executor, convert_upload, file)
    file_name = await store_image(content, config.upload_directory)
    return UploadedImage(url=f"{config.public_origin}/uploads/{file_name}")


@public_router.get("/uploads/{file_name}", include_in_schema=False)
def get_uploaded_image(file_name: Annotated[str, Path(pattern=FILE_NAME_PATTERN)]) -> FileResponse:
    # Published records keep their images even if the back office is switched off.
    upload_directory = get_backoffice_settings().upload_directory
    if upload_directory is None or not (upload_directory / file_name).is_file():
        raise NotFoundError("upload", file_name)
    return FileResponse(
        upload_directory / file_name, media_type="image/webp", headers=IMAGE_HEADERS
    )
