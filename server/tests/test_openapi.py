import json
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from sqlalchemy.orm import Session

from benchmarks.support import start_server
from castmark.database import create_database_engine
from castmark.main import create_app
from castmark.provisioning import create_temporary_database
from castmark.settings import Settings
from tests.factories import build_casting, build_catalog, build_release, insert_catalog

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture(scope="module")
def server_url():
    with create_temporary_database(Settings().database_url) as database_url:
        engine = create_database_engine(database_url)
        with Session(engine) as session:
            insert_catalog(session, build_catalog([build_casting()], [build_release()]))
        engine.dispose()
        with start_server(database_url) as server:
            yield server.base_url


def test_committed_openapi_file_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == create_app().openapi()


@schema.parametrize()
@settings(
    max_examples=25,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_causes_no_server_error(case, server_url):
    case.call_and_validate(base_url=server_url, checks=[not_a_server_error])
