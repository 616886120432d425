import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from castmark.database import Base, create_database_engine
from castmark.errors import OperatorError
from castmark.main import create_app
from castmark.provisioning import create_temporary_database
from castmark.settings import Settings


@pytest.fixture(scope="session")
def temporary_database_url():
    try:
        with create_temporary_database(Settings().database_url) as database_url:
            yield database_url
    except OperatorError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture
def engine(temporary_database_url, monkeypatch):
    """An engine on the temporary database, which DATABASE_URL names and which starts empty."""
    monkeypatch.setenv("DATABASE_URL", temporary_database_url)
    engine = create_database_engine(temporary_database_url)
    yield engine
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    engine.dispose()


@pytest.fixture
def session(engine):
    with Session(engine) as session:
        yield session


@pytest.fixture
def client(engine):
    with TestClient(create_app()) as client:
        yield client
