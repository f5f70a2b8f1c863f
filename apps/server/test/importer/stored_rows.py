from sqlalchemy import text

DATASET_TABLES = ["players", "games", "team_games", "player_game_logs", "team_plays", "play_logs"]


def hash_dataset(engine):
    """Return the freshness, and each table's row count and a hash that ignores row order."""
    statements = {
        name: f"SELECT count(*), sum(hashtextextended({name}::text, 0)) FROM {name}"
        for name in DATASET_TABLES
    }
    statements["freshness"] = "SELECT to_jsonb(v) - 'id' - 'imported_at' FROM dataset_version v"
    with engine.connect() as connection:
        return {name: connection.execute(text(sql)).all() for name, sql in statements.items()}


def count_orphans(engine):
    """Count rows whose referent is missing. The tables have no foreign keys, to keep COPY fast."""
    queries = [
        "SELECT player_id FROM player_game_logs EXCEPT SELECT id FROM players",
        "SELECT quarterback_id FROM team_games EXCEPT SELECT id FROM players",
        "SELECT game_id, team FROM player_game_logs EXCEPT SELECT game_id, team FROM team_games",
        "SELECT game_id, team, play_id FROM play_logs"
        " EXCEPT SELECT game_id, team, play_id FROM team_plays",
    ]
    with engine.connect() as connection:
        return sum(len(connection.execute(text(query)).all()) for query in queries)
