import pytest
from sqlalchemy import create_engine

from signal_caller.auth.dependencies import get_current_user
from test.analyze.support import RECEIVER_ID, build_spec, get_stream_error
from test.saved.items import build_body
from test.scenario.specs import build_split_spec
from test.support.api import get_error, post_json

pytestmark = pytest.mark.dataset("sample")


@pytest.fixture
def deleted_user_client(app, session, elite_user, elite_client):
    """A client whose user is deleted after the request's token has been checked."""
    session.delete(elite_user)
    session.commit()
    app.dependency_overrides[get_current_user] = lambda: elite_user
    return elite_client


@pytest.mark.parametrize(
    ("path", "body"),
    [("/scenario/run", build_split_spec(playerId=RECEIVER_ID)), ("/saved", build_body())],
)
def test_write_that_overlaps_an_account_deletion_gets_401(deleted_user_client, path, body):
    assert get_error(deleted_user_client.post(path, json=body)) == (401, "unauthorized")


def test_stream_that_overlaps_an_account_deletion_ends_as_unauthorized(deleted_user_client):
    assert get_stream_error(deleted_user_client, build_spec())["code"] == "unauthorized"


def test_exhausted_connection_pool_gets_503(app, anonymous_client):
    engine = create_engine(app.state.engine.url, pool_size=1, max_overflow=0, pool_timeout=0)
    app.state.session_factory.configure(bind=engine)

    with engine.connect():
        response = anonymous_client.get("/health")
    engine.dispose()

    assert get_error(response) == (503, "database_unavailable")


@pytest.mark.parametrize("fields", [{"\ud800": 1}, {"type": "\ud800"}], ids=["key", "tag"])
def test_error_that_quotes_a_lone_surrogate_gets_422(elite_client, fields):
    response = post_json(elite_client, "/saved", build_body() | fields)

    assert get_error(response) == (422, "invalid_request")
