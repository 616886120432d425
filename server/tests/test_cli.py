import pytest

from castmark.cli import run_cli


@pytest.fixture(autouse=True)
def select_migrate_command(monkeypatch):
    monkeypatch.setattr("sys.argv", ["castmark", "migrate"])


def test_malformed_database_url_exits_with_its_name(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "not a URL")

    with pytest.raises(SystemExit, match="DATABASE_URL is not a valid URL"):
        run_cli()


def test_unreachable_database_exits_with_the_remedy(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///castmark?host={tmp_path}")

    with pytest.raises(SystemExit, match="Start PostgreSQL or correct DATABASE_URL"):
        run_cli()


@pytest.mark.usefixtures("engine")
def test_invalid_setting_exits_with_its_variable_name(monkeypatch):
    monkeypatch.setenv("REQUESTS_PER_MINUTE", "0")

    with pytest.raises(SystemExit, match="REQUESTS_PER_MINUTE is invalid"):
        run_cli()
