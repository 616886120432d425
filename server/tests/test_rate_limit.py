import pytest
from fastapi.testclient import TestClient

from castmark.main import create_app
from castmark.settings import Settings


@pytest.fixture
def limited_client(engine):
    settings = Settings(requests_per_minute=2, identify_requests_per_minute=1)
    with TestClient(create_app(settings)) as client:
        yield client


def test_request_above_the_limit_gets_429(limited_client):
    status_codes = [limited_client.get("/health").status_code for _ in range(3)]

    assert status_codes == [200, 200, 429]


def test_rejection_states_the_seconds_until_the_window_resets(limited_client):
    limited_client.post("/identify")

    response = limited_client.post("/identify")

    assert 0 < int(response.headers["Retry-After"]) <= 60


def test_identify_limit_does_not_block_other_routes(limited_client):
    for _ in range(3):
        limited_client.post("/identify")

    assert limited_client.get("/health").status_code == 200


def test_limit_of_one_address_does_not_block_another(limited_client):
    for _ in range(3):
        limited_client.get("/health")
    other_client = TestClient(limited_client.app, client=("other-client", 50000))

    assert other_client.get("/health").status_code == 200
