import time
from collections.abc import Callable
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from fanari.admin.frontend import mount_backoffice
from fanari.admin.router import router as admin_router
from fanari.admin.settings import get_backoffice_settings
from fanari.alerts.router import router as alerts_router
from fanari.content.router import router as content_router
from fanari.core.body_limit import BodyLimitErrorMiddleware
from fanari.core.errors import describe_errors, register_error_handlers
from fanari.core.health import router as health_router
from fanari.core.logging_config import configure_logging
from fanari.core.response_cache import ResponseCacheMiddleware
from fanari.live.middleware import LiveMiddleware, run_broadcaster
from fanari.push.router import router as push_router

# A route raises this with its own `max_body_size`.
MAX_REQUEST_BODY_BYTES = 1024 * 1024

# Responses under these prefixes are the same for every client.
PUBLIC_READ_PREFIXES = (
    "/alerts",
    "/article-categories",
    "/articles",
    "/beaches",
    "/cameras",
    "/cruise",
    "/daily",
    "/events",
    "/flights",
    "/podcasts",
    "/quakes",
    "/radio",
    "/weather",
    "/yachts",
)


def create_api(*, cache_timer: Callable[[], float] = time.monotonic) -> FastAPI:
    """Build the routes. This reads no setting, so the OpenAPI file can be written anywhere."""
    app = FastAPI(
        title="Fanari",
        version=version("fanari"),
        # Both documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
        lifespan=run_broadcaster,
        redirect_slashes=False,
        responses=describe_errors(422, 503),
        separate_input_output_schemas=False,
    )
    register_error_handlers(app)
    # The last middleware added runs first, so a cached read never reaches these two.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_REQUEST_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(
        ResponseCacheMiddleware, path_prefixes=PUBLIC_READ_PREFIXES, timer=cache_timer
    )
    app.add_middleware(LiveMiddleware)
    app.include_router(health_router)
    app.include_router(push_router)
    app.include_router(content_router)
    app.include_router(alerts_router)
    app.include_router(admin_router)
    return app


def create_app() -> FastAPI:
    """Build the application that `fanari serve` runs."""
    configure_logging()
    app = create_api()
    if build_directory := get_backoffice_settings().backoffice_directory:
        mount_backoffice(app, build_directory)
    return app
