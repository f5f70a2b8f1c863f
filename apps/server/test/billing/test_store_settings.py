"""The production entry point accepts only what a store confirms, whatever its settings."""

import runpy
from functools import partial
from uuid import uuid4

import pytest
from pydantic import ValidationError

from dev.fake_verifier import FakeVerifier
from signal_caller.billing import store_verifiers
from signal_caller.billing.errors import StoreKeyError
from signal_caller.billing.store_verifiers import create_store_verifiers
from signal_caller.config import StoreSettings
from test.billing.mock_play_store import SERVICE_ACCOUNT_KEY
from test.billing.support import encode_pem, get_account, post_receipt
from test.support.api import create_client, get_error
from test.support.settings import JWT_SECRET


def build_fake_receipt(user_id):
    return f"fake:{user_id}:1790856000000"


@pytest.fixture
def store_environment(monkeypatch, store_credentials):
    for prefix, values in store_credentials.items():
        for name, value in values.items():
            monkeypatch.setenv(f"{prefix}_{name}".upper(), str(value))


@pytest.fixture
def production_client(monkeypatch, database_url, transport, free_user):
    """A client of `signal_caller.main:app`, with only the HTTP transport replaced."""
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("JWT_SECRET", JWT_SECRET.get_secret_value())
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("MAIL_FROM", "codes@example.com")
    create_verifiers = partial(create_store_verifiers, transport=transport)
    monkeypatch.setattr(store_verifiers, "create_store_verifiers", create_verifiers)
    app = runpy.run_module("signal_caller.main")["app"]
    yield create_client(app, free_user)
    app.state.engine.dispose()


def test_dev_verifier_accepts_the_fake_receipt():
    user_id = uuid4()

    state = FakeVerifier().fetch_subscription(build_fake_receipt(user_id))

    assert (state.status, state.purchaser_id) == ("active", user_id)


@pytest.mark.usefixtures("store_environment")
def test_production_accepts_a_receipt_that_the_store_confirms(production_client, store):
    store.set_active()

    assert post_receipt(production_client, store).json()["plan"] == "elite"


@pytest.mark.usefixtures("store_environment")
def test_production_refuses_the_fake_receipt(production_client, free_user, store):
    response = post_receipt(production_client, store, build_fake_receipt(free_user.id))

    assert get_error(response) == (422, "invalid_receipt")
    assert get_account(production_client)["plan"] == "free"


def test_production_without_credentials_approves_nothing(production_client, free_user, store):
    response = post_receipt(production_client, store, build_fake_receipt(free_user.id))

    assert get_error(response) == (503, "store_unavailable")
    assert get_account(production_client)["plan"] == "free"


@pytest.mark.usefixtures("store_environment")
def test_incomplete_store_settings_are_refused(monkeypatch):
    monkeypatch.delenv("APP_STORE_KEY_ID")

    with pytest.raises(ValidationError, match=r"app_store\.key_id"):
        StoreSettings(database_url="postgresql:///unused")


@pytest.mark.usefixtures("store_environment")
@pytest.mark.parametrize("name", ["APP_STORE_PRIVATE_KEY_FILE", "PLAY_STORE_SERVICE_ACCOUNT_FILE"])
@pytest.mark.parametrize("content", ["", encode_pem(SERVICE_ACCOUNT_KEY)], ids=["empty", "rsa"])
def test_unusable_key_file_is_refused_at_start_up(monkeypatch, tmp_path, transport, name, content):
    (tmp_path / "key").write_text(content)
    monkeypatch.setenv(name, str(tmp_path / "key"))

    with pytest.raises(StoreKeyError, match=name):
        create_store_verifiers(StoreSettings(database_url="postgresql:///unused"), transport)
