import pytest
from fastapi.testclient import TestClient

from dev.application import create_dev_app
from dev.mail_server import ConsoleMailbox, run_mail_server
from dev.users import seed_test_users
from test.auth.requests import request_code, verify_code


@pytest.fixture
def dev_app(database_url):
    mailbox = ConsoleMailbox()
    with run_mail_server(mailbox) as smtp_port:
        app = create_dev_app(database_url, smtp_port, mailbox)
        yield app
    app.state.engine.dispose()


@pytest.fixture
def client(dev_app):
    return TestClient(dev_app, client=("127.0.0.1", 1))


def get_usage(client, token):
    return client.get("/usage", headers={"Authorization": f"Bearer {token}"}).json()


@pytest.mark.parametrize("plan", ["free", "elite"])
def test_seeded_login_signs_in_with_the_printed_code(client, session, capsys, plan):
    email = f"{plan}@example.com"
    seed_test_users(session)
    seed_test_users(session)

    request_code(client, email)
    code = client.get("/dev/sign-in-code", params={"email": email}).json()["code"]
    token = verify_code(client, code, email).json()["token"]

    assert f"Sign-in code for {email}: {code}" in capsys.readouterr().out
    assert get_usage(client, token)["plan"] == plan


def test_created_user_has_the_requested_plan_and_runs(client):
    response = client.post("/dev/users", json={"plan": "elite", "scenarioRuns": 40})

    assert get_usage(client, response.json()["token"])["scenario"]["remaining"] == 60


def test_dev_routes_refuse_a_client_on_the_network(dev_app):
    client = TestClient(dev_app, client=("192.0.2.1", 1))

    assert client.post("/dev/users", json={}).status_code == 404


def test_production_app_has_no_dev_routes(app):
    client = TestClient(app, client=("127.0.0.1", 1))

    assert client.post("/dev/users", json={}).status_code == 404


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://192.168.1.20:8081", True),
        ("http://localhost.example.com:8081", False),
        ("http://100.1.2.3:8081", False),
    ],
)
def test_cors_allows_only_local_origins(client, origin, is_allowed):
    response = client.get("/usage", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed
