import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from varco.search.ranking import MAX_SUGGESTION_COUNT


@pytest.mark.parametrize(
    "query", ["", "   ", "%%%", "___", ".*", "!&|", "'\"\\", "🍕🍕🍕", "qwxzy"]
)
def test_query_without_a_known_word_finds_nothing(search, query):
    assert search(query) == []


@pytest.mark.parametrize(
    "query", ["!salus", "salus:*", "(salus | )", "salus' --", "%salus%", "salus\\"]
)
def test_operators_and_wildcards_are_text(search, query):
    assert [row["name"] for row in search(query)] == ["Salus"]


@settings(derandomize=True, deadline=None, database=None)
@given(
    st.lists(
        st.sampled_from(["via", "roma", "10", "a", "di", "bar", "portosecco", "n", "1/2", "٣"])
        | st.text(st.characters(codec="utf-8", exclude_characters="\0"), max_size=8),
        max_size=18,
    )
)
def test_any_words_get_a_bounded_list(search, words):
    assert len(search(" ".join(words))) <= MAX_SUGGESTION_COUNT
