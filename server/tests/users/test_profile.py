import pytest

from tests.api_calls import get_card
from tests.factories import create_auth_headers, create_member, create_review


def patch_profile(client, member, **changes):
    return client.patch("/me", json=changes, headers=create_auth_headers(member))


def test_first_display_name_accepts_the_terms(client):
    response = patch_profile(client, create_member(display_name=None), displayName="Marco")

    assert response.json["termsAcceptedAt"] is not None


def test_other_changes_do_not_accept_the_terms(client):
    response = patch_profile(client, create_member(display_name=None), preferredNavApp="waze")

    assert response.json["termsAcceptedAt"] is None


def test_rename_keeps_the_time_of_acceptance(client):
    member = create_member()
    profile = client.get("/me", headers=create_auth_headers(member)).json

    response = patch_profile(client, member, displayName="Marco")

    assert response.json == {**profile, "displayName": "Marco"}


def test_preferred_nav_app_can_be_cleared(client):
    response = patch_profile(client, create_member(preferred_nav_app="waze"), preferredNavApp=None)

    assert response.json["preferredNavApp"] is None


@pytest.mark.parametrize("display_name", ["Al", "a" * 30, "🦽" * 30, "Nicolò D’Amico"])
def test_display_name_is_stored_trimmed(client, display_name):
    response = patch_profile(client, create_member(), displayName=f"  {display_name}\n")

    assert response.json["displayName"] == display_name


@pytest.mark.parametrize(
    "display_name", [None, " A ", "a" * 31, "A\nB", "A\x00B", "\u200b\u200b", 12]
)
def test_invalid_display_name_is_a_field_error(client, display_name):
    response = patch_profile(client, create_member(), displayName=display_name)

    assert list(response.json["errors"]) == ["displayName"]


def test_member_cannot_change_their_role(client):
    assert patch_profile(client, create_member(), role="moderator").status_code == 422


def test_rename_applies_to_existing_reviews(client):
    review = create_review()

    patch_profile(client, review.author, displayName="Marco")

    card = get_card(client, review.place_id, create_auth_headers(review.author))
    assert card["ownReview"]["authorName"] == "Marco"
