def test_health_reports_ok(client):
    assert client.get("/health").json() == {"status": "ok"}
