"""Stand-ins for the external services."""

from dataclasses import replace
from uuid import UUID

from pydantic import SecretStr

from dev import identity_provider
from dev.mailbox import MailboxSender
from thirdhalf.auth.apple_api import AppleApiClient
from thirdhalf.auth.identity_tokens import AppleVerifier, GoogleVerifier
from thirdhalf.core.services import PushMessage, Services
from thirdhalf.core.settings import Settings
from thirdhalf.notifications.push import SocketPushSender
from thirdhalf.production_services import create_production_services


class ConsolePushSender(SocketPushSender):
    """Prints each push message before it delivers it to the connected devices."""

    def send_message(self, *, user_id: UUID, push_tokens: list[str], message: PushMessage) -> None:
        print(f"push kind={message.kind} user_id={user_id} token_count={len(push_tokens)}")
        super().send_message(user_id=user_id, push_tokens=push_tokens, message=message)


def create_dev_services(settings: Settings, *, provider_origin: str | None = None) -> Services:
    """`provider_origin` serves `identity_provider.router`. By default the development API does."""
    provider_url = f"{provider_origin or settings.public_base_url}/dev"
    keys_url = f"{provider_url}/auth/keys"
    apple_settings = settings.model_copy(
        update={
            "apple_team_id": identity_provider.APPLE_TEAM_ID,
            "apple_key_id": identity_provider.KEY_ID,
            "apple_private_key": SecretStr(identity_provider.APPLE_CLIENT_KEY_PEM),
        }
    )
    return replace(
        create_production_services(settings),
        push_sender=ConsolePushSender(),
        mail_sender=MailboxSender(),
        identity_verifiers={
            "google": GoogleVerifier(
                client_ids=[identity_provider.GOOGLE_CLIENT_ID], keys_url=keys_url
            ),
            "apple": AppleVerifier(keys_url=keys_url),
        },
        apple_token_client=AppleApiClient(apple_settings, base_url=provider_url),
    )
