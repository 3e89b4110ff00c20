from fastapi import APIRouter

from fanari.content.articles.router import router as articles_router
from fanari.content.beaches.router import router as beaches_router
from fanari.content.cameras.router import router as cameras_router
from fanari.content.daily.router import router as daily_router
from fanari.content.events.router import router as events_router
from fanari.content.flights.router import router as flights_router
from fanari.content.podcasts.router import router as podcasts_router
from fanari.content.quakes.router import router as quakes_router
from fanari.content.radio.router import router as radio_router
from fanari.content.vessels.router import router as vessels_router
from fanari.content.weather.router import router as weather_router

router = APIRouter()
router.include_router(articles_router)
router.include_router(beaches_router)
router.include_router(cameras_router)
router.include_router(daily_router)
router.include_router(events_router)
router.include_router(flights_router)
router.include_router(podcasts_router)
router.include_router(quakes_router)
router.include_router(radio_router)
router.include_router(vessels_router)
router.include_router(weather_router)
