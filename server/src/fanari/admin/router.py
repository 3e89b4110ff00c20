"""Decides who may call each route. A route inherits the check of the router that includes it."""

from fastapi import APIRouter, Depends

from fanari.admin.dashboard.router import router as dashboard_router
from fanari.admin.records.override_router import router as override_router
from fanari.admin.records.router import router as records_router
from fanari.admin.request_guards import forbid_caching, reject_cross_origin_write
from fanari.admin.sheets.router import router as sheets_router
from fanari.admin.sources.router import router as sources_router
from fanari.admin.staff.auth_router import router as auth_router
from fanari.admin.staff.authentication import require_administrator, require_staff
from fanari.admin.staff.router import router as staff_router
from fanari.admin.top_beaches.router import router as top_beaches_router
from fanari.admin.uploads.router import public_router as public_uploads_router
from fanari.admin.uploads.router import router as uploads_router
from fanari.core.errors import describe_errors

editor_router = APIRouter(dependencies=[Depends(require_staff)])
editor_router.include_router(dashboard_router)
editor_router.include_router(records_router)
editor_router.include_router(override_router)
editor_router.include_router(top_beaches_router)
editor_router.include_router(sheets_router)
editor_router.include_router(uploads_router)

administrator_router = APIRouter(dependencies=[Depends(require_administrator)])
administrator_router.include_router(sources_router)
administrator_router.include_router(staff_router)

admin_router = APIRouter(
    prefix="/admin",
    tags=["admin"],
    dependencies=[Depends(reject_cross_origin_write), Depends(forbid_caching)],
    responses=describe_errors(400, 401, 403, 413),
)
admin_router.include_router(auth_router)
admin_router.include_router(editor_router)
admin_router.include_router(administrator_router)

router = APIRouter()
router.include_router(public_uploads_router)
router.include_router(admin_router)
