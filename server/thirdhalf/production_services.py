from obstore.store import from_url

from thirdhalf.auth.apple_api import AppleApiClient
from thirdhalf.auth.identity_tokens import AppleVerifier, GoogleVerifier
from thirdhalf.core.services import Services
from thirdhalf.core.settings import Settings
from thirdhalf.mail.smtp import SmtpMailSender
from thirdhalf.notifications.push import SocketPushSender


def create_production_services(settings: Settings) -> Services:
    return Services(
        push_sender=SocketPushSender(),
        mail_sender=SmtpMailSender(settings),
        file_storage=from_url(settings.file_storage_url),
        identity_verifiers={
            "google": GoogleVerifier(client_ids=settings.google_client_ids),
            "apple": AppleVerifier(),
        },
        apple_token_client=AppleApiClient(settings),
    )
