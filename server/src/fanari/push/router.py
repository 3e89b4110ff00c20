from fastapi import APIRouter, Depends

from fanari.core.clock import CurrentTime
from fanari.core.database import open_session
from fanari.core.errors import describe_errors
from fanari.core.island_time import get_island_date
from fanari.push.rate_limit import enforce_rate_limit
from fanari.push.schemas import PushSubscription
from fanari.push.subscriptions import save_subscription

router = APIRouter(tags=["push"])


@router.put(
    "/push/subscriptions",
    status_code=204,
    dependencies=[Depends(enforce_rate_limit)],
    responses=describe_errors(400, 413, 429),
)
def replace_push_subscription(subscription: PushSubscription, now: CurrentTime) -> None:
    """Replaces the token's topics. An empty list deletes the token."""
    with open_session() as session:
        save_subscription(session, subscription, today=get_island_date(now))
