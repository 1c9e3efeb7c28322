from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.api_calls import post_review
from tests.catalog_factories import create_catalog_place
from tests.factories import (
    build_review_body,
    create_auth_headers,
    create_review,
    create_reviews,
    remove_review,
)
from varco.extensions import db
from varco.notifications.models import Notification
from varco.notifications.tasks import send_monthly_reminders
from varco.users.models import Locale
from varco.users.service import suspend_user, update_profile


@pytest.fixture
def review(place, member):
    return create_review(place, member, score=5)


@pytest.mark.usefixtures("review")
class TestPlaceUpdate:
    def test_earlier_reviewer_is_notified(self, client, place, list_notifications):
        post_review(client, place)

        [item] = list_notifications("placeUpdate")
        assert (item["placeId"], item["placeName"]) == (str(place.id), "Caffè Aurora")

    def test_author_is_not_notified(self, list_notifications):
        assert list_notifications() == []

    def test_review_of_another_place_notifies_nobody(self, client, list_notifications):
        post_review(client)

        assert list_notifications() == []

    def test_edit_notifies_nobody(self, client, clock, place, list_notifications):
        other_review = create_review(place)
        clock.shift(timedelta(days=1))

        client.put(
            f"/reviews/{other_review.id}",
            json=build_review_body(),
            headers=create_auth_headers(other_review.author),
        )

        assert len(list_notifications()) == 1

    @pytest.mark.parametrize(("hour_count", "expected_count"), [(11, 1), (13, 2)])
    def test_limit_is_one_per_day(
        self, client, clock, place, list_notifications, hour_count, expected_count
    ):
        post_review(client, place)
        clock.shift(timedelta(hours=hour_count))

        post_review(client, place)

        assert len(list_notifications()) == expected_count

    def test_limit_holds_after_the_first_review_of_the_day_is_deleted(
        self, client, clock, place, list_notifications
    ):
        clock.shift(timedelta(days=1))
        other_review = create_review(place)
        client.delete(
            f"/reviews/{other_review.id}", headers=create_auth_headers(other_review.author)
        )

        post_review(client, place)

        assert len(list_notifications()) == 1

    def test_reviews_on_a_later_day_notify_once(self, clock, place, list_notifications):
        clock.shift(timedelta(days=1))

        create_reviews(place, [4, 4])

        assert len(list_notifications()) == 1

    def test_limit_holds_when_the_clock_steps_back_a_day(self, clock, place, list_notifications):
        for day_count in (1, -1, 1):
            clock.shift(timedelta(days=day_count))
            create_review(place, score=4)

        assert len(list_notifications()) == 1

    def test_each_notification_has_its_own_id(self, clock, place):
        create_reviews(place, [4, 4])
        clock.shift(timedelta(days=1))

        create_review(place, score=4)

        ids = db.session.scalars(select(Notification.id)).all()
        assert len(set(ids)) == len(ids) == 5

    def test_limit_is_per_place(self, client, member, place, list_notifications):
        other_place = create_catalog_place()
        create_review(other_place, member)

        post_review(client, place)
        post_review(client, other_place)

        assert len(list_notifications()) == 2

    def test_reviewer_who_joins_after_the_first_update_of_the_day_is_notified(self, client, place):
        later_headers = create_auth_headers()
        post_review(client, place, later_headers)

        post_review(client, place)

        assert client.get("/notifications", headers=later_headers).json["unreadCount"] == 1

    def test_preference_turns_it_off(self, client, place, turn_off_preference, list_notifications):
        turn_off_preference("placeUpdates")

        post_review(client, place)

        assert list_notifications() == []

    def test_author_of_a_removed_review_is_not_notified(
        self, client, place, review, list_notifications
    ):
        remove_review(review)

        post_review(client, place)

        assert list_notifications() == []

    def test_suspended_reviewer_is_not_notified(self, client, place, member, push_gateway):
        suspend_user(member.email)

        post_review(client, place)

        assert [event for event in push_gateway.events if event.user_id] == []


@pytest.mark.parametrize(
    ("locale", "place_name", "expected_body"),
    [
        (Locale.EN, "Bar {0} 100%", "Bar {0} 100% has a new review."),
        (Locale.IT, "Caffè Aurora", "Caffè Aurora ha una nuova recensione."),
        (Locale.EN, None, "A place you reviewed has a new review."),
    ],
)
def test_body_names_the_place_in_the_members_language(
    client, member, list_notifications, locale, place_name, expected_body
):
    place = create_catalog_place(name=place_name)
    create_review(place, update_profile(member, {"locale": locale}))

    post_review(client, place)

    assert list_notifications()[0]["body"] == expected_body


class TestBadgeAwarded:
    @pytest.mark.parametrize(("later_review_count", "expected_count"), [(3, 0), (4, 1), (5, 1)])
    def test_reviewer_is_notified_when_the_badge_is_gained(
        self, place, review, list_notifications, later_review_count, expected_count
    ):
        create_reviews(place, [5] * later_review_count)

        assert len(list_notifications("badgeAwarded")) == expected_count

    def test_author_of_the_fifth_review_is_notified(
        self, client, place, headers, list_notifications
    ):
        create_reviews(place, [5] * 4)

        post_review(client, place, headers, score=5)

        assert len(list_notifications("badgeAwarded")) == 1

    def test_preference_turns_it_off(self, place, review, turn_off_preference, list_notifications):
        turn_off_preference("badgeAwarded")

        create_reviews(place, [5] * 4)

        assert list_notifications("badgeAwarded") == []


class TestReminder:
    @pytest.mark.parametrize(
        ("day_counts", "expected_count"),
        [([1], 0), ([22], 1), ([22, 1, 28], 1), ([22, 30], 2)],
        ids=["month of joining", "next month", "same month again", "two months"],
    )
    def test_member_is_reminded_once_a_month(
        self, clock, list_notifications, day_counts, expected_count
    ):
        for day_count in day_counts:
            clock.shift(timedelta(days=day_count))
            send_monthly_reminders.run()

        assert len(list_notifications("reminder")) == expected_count

    def test_preference_turns_it_off(self, clock, turn_off_preference, list_notifications):
        turn_off_preference("monthlyReminder")
        clock.shift(timedelta(days=22))

        send_monthly_reminders.run()

        assert list_notifications() == []
