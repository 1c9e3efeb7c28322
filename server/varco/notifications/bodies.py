"""The stored text of each notification type."""

from varco.notifications.models import NotificationType
from varco.users.models import Locale

BODY_TEMPLATES = {
    Locale.EN: {
        NotificationType.PLACE_UPDATE: "{place_name} has a new review.",
        NotificationType.BADGE_AWARDED: "{place_name} earned the Varco badge.",
        NotificationType.REMINDER: "Been somewhere lately? Tell others whether you could get in.",
    },
    Locale.IT: {
        NotificationType.PLACE_UPDATE: "{place_name} ha una nuova recensione.",
        NotificationType.BADGE_AWARDED: "{place_name} ha ottenuto il badge Varco.",
        NotificationType.REMINDER: "Hai visitato un luogo di recente? Racconta com’è l’accesso.",
    },
}

UNNAMED_PLACE_LABELS = {
    Locale.EN: "A place you reviewed",
    Locale.IT: "Un luogo che hai recensito",
}


def format_body(notification_type: NotificationType, locale: Locale, place_name: str | None) -> str:
    template = BODY_TEMPLATES[locale][notification_type]
    return template.format(place_name=place_name or UNNAMED_PLACE_LABELS[locale])
