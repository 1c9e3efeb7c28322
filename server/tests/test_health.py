def test_health_answers_204_when_the_database_answers(client):
    assert client.get("/health").status_code == 204
