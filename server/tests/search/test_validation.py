import pytest


@pytest.mark.parametrize("query", ["a" * 200, "ab " * 66 + "ab", "é" * 200])
def test_query_of_200_characters_is_accepted(client, query):
    assert client.get("/search", query_string={"q": query}).json == {"suggestions": []}


@pytest.mark.parametrize(
    ("parameters", "expected_field"),
    [
        ({}, "q"),
        ({"q": "a" * 201}, "q"),
        ({"q": "bar\0"}, "q"),
        ({"q": "bar", "proximity": "91,11"}, "proximity"),
        ({"q": "bar", "proximity": "nan,11"}, "proximity"),
        ({"q": "bar", "proximity": "46"}, "proximity"),
    ],
)
def test_invalid_parameter_is_a_422_that_names_it(client, parameters, expected_field):
    response = client.get("/search", query_string=parameters)

    assert (response.status_code, list(response.json["errors"])) == (422, [expected_field])
