from pydantic import SecretStr

from signal_caller.config import ApiSettings

JWT_SECRET = SecretStr("test-secret-with-at-least-32-characters")


def build_settings(database_url, **overrides):
    defaults = {
        "database_url": database_url,
        "jwt_secret": JWT_SECRET,
        "smtp_host": "127.0.0.1",
        "smtp_tls": "none",
        "mail_from": "Signal Caller <codes@example.com>",
    }
    return ApiSettings(**(defaults | overrides))
