"""`signal-caller delete-account`."""

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from dev.api_process import build_api_environment
from dev.fake_verifier import create_fake_verifiers
from signal_caller.account.models import User
from signal_caller.billing.models import PendingCancellation
from signal_caller.cli import app
from test.support.settings import JWT_SECRET
from test.support.users import create_user


@pytest.fixture
def verifiers():
    return create_fake_verifiers()


@pytest.fixture
def run_command(database_url):
    def invoke_deletion(email, answer="y"):
        return CliRunner().invoke(
            app,
            ["delete-account", email],
            input=answer,
            env=build_api_environment(database_url, JWT_SECRET.get_secret_value()),
            catch_exceptions=False,
        )

    return invoke_deletion


def list_user_ids(session):
    return session.scalars(select(User.id)).all()


@pytest.mark.parametrize(
    ("email", "auth_subject"),
    [
        (" Fan@Example.com ", "fan@example.com"),
        ("fan@bücher.example.com", "fan@xn--bcher-kva.example.com"),
    ],
)
def test_address_is_normalized_as_at_sign_in(run_command, session, free_user, email, auth_subject):
    create_user(session, auth_subject=auth_subject)

    result = run_command(email)

    assert result.exit_code == 0
    assert list_user_ids(session) == [free_user.id]


def test_google_subscription_is_queued_for_cancellation(
    run_command, session, free_user, free_client
):
    receipt = f"fake:{free_user.id}:1"
    free_client.post("/billing/receipt", json={"store": "google", "receipt": receipt})

    run_command(free_user.auth_subject)

    assert session.scalars(select(PendingCancellation.purchase_token)).all() == [receipt]


def test_declined_confirmation_deletes_nothing(run_command, session, free_user):
    result = run_command(free_user.auth_subject, answer="n")

    assert result.exit_code == 1
    assert list_user_ids(session) == [free_user.id]


@pytest.mark.parametrize("email", ["nobody@example.com", "nobody"])
def test_unknown_or_invalid_address_is_a_usage_error(run_command, session, free_user, email):
    result = run_command(email)

    assert result.exit_code == 2
    assert list_user_ids(session) == [free_user.id]
