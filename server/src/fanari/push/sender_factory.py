from functools import cache

from fanari.push.apns import ApnsCredentials, ApnsSender
from fanari.push.credential_files import load_apns_key, load_service_account
from fanari.push.fcm import FcmSender
from fanari.push.schemas import PushPlatform
from fanari.push.sender import PushSender, UnconfiguredSender
from fanari.push.settings import PushSettings, get_push_settings
from fanari.push.transport import create_http_client


def create_sender(platform: PushPlatform, settings: PushSettings) -> PushSender:
    if platform is PushPlatform.IOS and settings.apns_key_file:
        credentials = ApnsCredentials(
            key=load_apns_key(settings.apns_key_file),
            key_id=settings.apns_key_id,
            team_id=settings.apns_team_id,
            bundle_id=settings.apns_bundle_id,
        )
        return ApnsSender(create_http_client(settings), settings.apns_url, credentials)
    if platform is PushPlatform.ANDROID and settings.fcm_service_account_file:
        account = load_service_account(settings.fcm_service_account_file)
        return FcmSender(create_http_client(settings), settings.fcm_url, account)
    return UnconfiguredSender()


@cache
def get_sender(platform: PushPlatform) -> PushSender:
    """Call this in a task only: a pyqwest client used before Celery forks hangs in the child."""
    return create_sender(platform, get_push_settings())
