import sys

# `signal-caller` as a process of its own, whatever PATH holds.
COMMAND = [sys.executable, "-c", "from signal_caller.cli import app; app()"]
