import pytest

from dev.__main__ import open_database
from dev.api_process import find_free_port


def test_unreachable_database_exits_with_instructions_and_no_password(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://fan:s3cret@127.0.0.1:{find_free_port()}/app")

    with pytest.raises(SystemExit, match="set DATABASE_URL") as exit_info, open_database(False):
        pass

    assert "s3cret" not in str(exit_info.value)
