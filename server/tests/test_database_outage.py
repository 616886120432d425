from contextlib import contextmanager

import pytest
from sqlalchemy import text

from castmark.errors import OperatorError
from castmark.provisioning import connect_to_server, create_database_if_absent


@contextmanager
def simulate_outage(engine):
    """Close the connections to the temporary database and refuse new ones, as a restart does."""
    name = engine.url.database
    with connect_to_server(engine.url.render_as_string(hide_password=False)) as connection:
        connection.exec_driver_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
                "WHERE datname = :name AND usename = current_user"
            ),
            {"name": name},
        )
        try:
            yield
        finally:
            connection.exec_driver_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


@pytest.mark.parametrize("path", ["/health", "/prices/HKG87", "/catalog/delta?from=0"])
def test_route_replies_503_during_an_outage(client, engine, path):
    with simulate_outage(engine):
        response = client.get(path)

    assert response.status_code == 503


def test_first_request_after_a_restart_succeeds(client, engine):
    client.get("/health")
    with simulate_outage(engine):
        pass

    assert client.get("/health").status_code == 200


def test_unreachable_server_error_names_database_url(tmp_path):
    with pytest.raises(OperatorError, match="DATABASE_URL"):
        create_database_if_absent(f"postgresql:///castmark?host={tmp_path}")
