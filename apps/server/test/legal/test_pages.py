import pytest

from test.support.settings import build_settings


@pytest.mark.parametrize(
    ("page_name", "expected_title"),
    [
        ("privacy", "Privacy policy"),
        ("terms", "Terms of use"),
        ("delete-account", "Delete your account"),
    ],
)
def test_page_is_public_html_with_a_contact(anonymous_client, page_name, expected_title):
    response = anonymous_client.get(f"/legal/{page_name}")

    assert response.headers["Content-Type"] == "text/html; charset=utf-8"
    assert f"<h1>{expected_title}</h1>" in response.text
    assert 'href="mailto:codes@example.com"' in response.text


def test_support_email_replaces_the_sender_address(app, anonymous_client, database_url):
    app.state.settings = build_settings(database_url, support_email="q&a@example.com")

    response = anonymous_client.get("/legal/privacy")

    assert 'href="mailto:q&amp;a@example.com"' in response.text


@pytest.mark.parametrize("page_name", ["cookies", "layout"])
def test_unknown_page_is_not_found(anonymous_client, page_name):
    assert anonymous_client.get(f"/legal/{page_name}").status_code == 404
