from typing import Annotated

from fastapi import Depends

from fanari.admin.staff.authentication import CurrentStaff
from fanari.ingest.origin import EditorOrigin


async def build_editor_origin(staff: CurrentStaff) -> EditorOrigin:
    return EditorOrigin(staff.email)


CurrentEditor = Annotated[EditorOrigin, Depends(build_editor_origin)]
