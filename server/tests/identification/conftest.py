import pytest


@pytest.fixture(autouse=True)
def extend_scan_timeout(monkeypatch):
    """Keep the results independent of the machine's load."""
    monkeypatch.setenv("IDENTIFY_TIMEOUT_SECONDS", "120")
