from thirdhalf.core.services import Services
from thirdhalf.notifications.push import SocketPushSender


def create_production_services() -> Services:
    return Services(push_sender=SocketPushSender())
