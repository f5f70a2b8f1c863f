"""Create dataset tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "dataset_version",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("first_season", sa.SmallInteger(), nullable=False),
        sa.Column("last_season", sa.SmallInteger(), nullable=False),
        sa.Column("last_week", sa.SmallInteger(), nullable=False),
        sa.Column("is_last_week_complete", sa.Boolean(), nullable=False),
        sa.Column("last_play_season", sa.SmallInteger(), nullable=True),
        sa.Column("last_play_week", sa.SmallInteger(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dataset_version")),
    )
    op.create_table(
        "imported_seasons",
        sa.Column("season", sa.SmallInteger(), autoincrement=False, nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.Column("source_player_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_last_week_complete", sa.Boolean(), nullable=False),
        sa.Column("waiting_games", sa.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("season", name=op.f("pk_imported_seasons")),
    )
    op.create_table(
        "season_players",
        sa.Column("season", sa.SmallInteger(), nullable=False),
        sa.Column("player_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("position", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("season", "player_id", name=op.f("pk_season_players")),
    )
    op.create_table(
        "games",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("season", sa.SmallInteger(), nullable=False),
        sa.Column("week", sa.SmallInteger(), nullable=False),
        sa.Column("game_date", sa.Date(), nullable=False),
        sa.Column("day_of_week", sa.Text(), nullable=False),
        sa.Column("home_team", sa.Text(), nullable=False),
        sa.Column("away_team", sa.Text(), nullable=False),
        sa.Column("venue_type", sa.Text(), nullable=True),
        sa.Column("roof", sa.Text(), nullable=True),
        sa.Column("surface", sa.Text(), nullable=True),
        sa.Column("temp_f", sa.SmallInteger(), nullable=True),
        sa.Column("wind_mph", sa.SmallInteger(), nullable=True),
        sa.Column("precip", sa.Boolean(), nullable=True),
        sa.Column("prime_time", sa.Boolean(), nullable=True),
        sa.Column("division_game", sa.Boolean(), nullable=True),
        sa.Column("is_playoff", sa.Boolean(), nullable=False),
        sa.Column("has_overtime", sa.Boolean(), nullable=False),
        sa.Column("has_plays", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_games")),
    )
    op.create_index(op.f("ix_games_season"), "games", ["season"], unique=False)
    op.create_table(
        "play_logs",
        sa.Column("player_id", sa.Text(), nullable=False),
        sa.Column("game_id", sa.Text(), nullable=False),
        sa.Column("play_id", sa.Integer(), nullable=False),
        sa.Column("team", sa.Text(), nullable=False),
        sa.Column("quarter", sa.SmallInteger(), nullable=False),
        sa.Column("down", sa.SmallInteger(), nullable=True),
        sa.Column("yards_to_go", sa.SmallInteger(), nullable=True),
        sa.Column("score_margin", sa.SmallInteger(), nullable=False),
        sa.Column("fp_ppr", sa.Double(), nullable=False),
        sa.Column("fp_half_ppr", sa.Double(), nullable=False),
        sa.Column("fp_standard", sa.Double(), nullable=False),
        sa.Column("pass_att", sa.SmallInteger(), nullable=False),
        sa.Column("pass_cmp", sa.SmallInteger(), nullable=False),
        sa.Column("pass_yds", sa.SmallInteger(), nullable=False),
        sa.Column("pass_td", sa.SmallInteger(), nullable=False),
        sa.Column("pass_int", sa.SmallInteger(), nullable=False),
        sa.Column("rush_att", sa.SmallInteger(), nullable=False),
        sa.Column("rush_yds", sa.SmallInteger(), nullable=False),
        sa.Column("rush_td", sa.SmallInteger(), nullable=False),
        sa.Column("targets", sa.SmallInteger(), nullable=False),
        sa.Column("rec", sa.SmallInteger(), nullable=False),
        sa.Column("rec_yds", sa.SmallInteger(), nullable=False),
        sa.Column("rec_td", sa.SmallInteger(), nullable=False),
        sa.Column("air_yds", sa.SmallInteger(), nullable=False),
        sa.Column("touches", sa.SmallInteger(), nullable=False),
        sa.Column("scrimmage_yds", sa.SmallInteger(), nullable=False),
        sa.Column("total_td", sa.SmallInteger(), nullable=False),
        sa.Column("fumbles_lost", sa.SmallInteger(), nullable=False),
        sa.Column("fg_att", sa.SmallInteger(), nullable=False),
        sa.Column("fg_made", sa.SmallInteger(), nullable=False),
        sa.Column("xp_made", sa.SmallInteger(), nullable=False),
        sa.PrimaryKeyConstraint("player_id", "game_id", "play_id", name=op.f("pk_play_logs")),
    )
    op.create_index(op.f("ix_play_logs_game_id"), "play_logs", ["game_id"], unique=False)
    op.create_table(
        "player_game_logs",
        sa.Column("player_id", sa.Text(), nullable=False),
        sa.Column("game_id", sa.Text(), nullable=False),
        sa.Column("team", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("snaps", sa.SmallInteger(), nullable=True),
        sa.Column("snap_share", sa.Double(), nullable=True),
        sa.Column("usual_snap_share", sa.Double(), nullable=True),
        sa.Column("target_share", sa.Double(), nullable=True),
        sa.Column("fp_ppr", sa.Double(), nullable=False),
        sa.Column("fp_half_ppr", sa.Double(), nullable=False),
        sa.Column("fp_standard", sa.Double(), nullable=False),
        sa.Column("pass_att", sa.SmallInteger(), nullable=False),
        sa.Column("pass_cmp", sa.SmallInteger(), nullable=False),
        sa.Column("pass_yds", sa.SmallInteger(), nullable=False),
        sa.Column("pass_td", sa.SmallInteger(), nullable=False),
        sa.Column("pass_int", sa.SmallInteger(), nullable=False),
        sa.Column("rush_att", sa.SmallInteger(), nullable=False),
        sa.Column("rush_yds", sa.SmallInteger(), nullable=False),
        sa.Column("rush_td", sa.SmallInteger(), nullable=False),
        sa.Column("targets", sa.SmallInteger(), nullable=False),
        sa.Column("rec", sa.SmallInteger(), nullable=False),
        sa.Column("rec_yds", sa.SmallInteger(), nullable=False),
        sa.Column("rec_td", sa.SmallInteger(), nullable=False),
        sa.Column("air_yds", sa.SmallInteger(), nullable=False),
        sa.Column("touches", sa.SmallInteger(), nullable=False),
        sa.Column("scrimmage_yds", sa.SmallInteger(), nullable=False),
        sa.Column("total_td", sa.SmallInteger(), nullable=False),
        sa.Column("fumbles_lost", sa.SmallInteger(), nullable=False),
        sa.Column("fg_att", sa.SmallInteger(), nullable=False),
        sa.Column("fg_made", sa.SmallInteger(), nullable=False),
        sa.Column("xp_made", sa.SmallInteger(), nullable=False),
        sa.PrimaryKeyConstraint("player_id", "game_id", name=op.f("pk_player_game_logs")),
    )
    op.create_index(
        op.f("ix_player_game_logs_game_id_team"),
        "player_game_logs",
        ["game_id", "team"],
        unique=False,
    )
    op.create_table(
        "players",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("position", sa.Text(), nullable=False),
        sa.Column("team", sa.Text(), nullable=False),
        sa.Column("first_season", sa.SmallInteger(), nullable=False),
        sa.Column("last_season", sa.SmallInteger(), nullable=False),
        sa.Column("relevance", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_players")),
    )
    op.create_table(
        "team_games",
        sa.Column("game_id", sa.Text(), nullable=False),
        sa.Column("team", sa.Text(), nullable=False),
        sa.Column("opponent", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("outcome", sa.Text(), nullable=False),
        sa.Column("after_bye", sa.Boolean(), nullable=False),
        sa.Column("quarterback_id", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("game_id", "team", name=op.f("pk_team_games")),
    )
    op.create_table(
        "team_plays",
        sa.Column("game_id", sa.Text(), nullable=False),
        sa.Column("team", sa.Text(), nullable=False),
        sa.Column("play_id", sa.Integer(), nullable=False),
        sa.Column("is_offensive", sa.Boolean(), nullable=False),
        sa.Column("quarter", sa.SmallInteger(), nullable=False),
        sa.Column("down", sa.SmallInteger(), nullable=True),
        sa.Column("yards_to_go", sa.SmallInteger(), nullable=True),
        sa.Column("score_margin", sa.SmallInteger(), nullable=False),
        sa.PrimaryKeyConstraint("game_id", "team", "play_id", name=op.f("pk_team_plays")),
    )


def downgrade() -> None:
    op.drop_table("team_plays")
    op.drop_table("team_games")
    op.drop_table("players")
    op.drop_index(op.f("ix_player_game_logs_game_id_team"), table_name="player_game_logs")
    op.drop_table("player_game_logs")
    op.drop_index(op.f("ix_play_logs_game_id"), table_name="play_logs")
    op.drop_table("play_logs")
    op.drop_index(op.f("ix_games_season"), table_name="games")
    op.drop_table("games")
    op.drop_table("season_players")
    op.drop_table("imported_seasons")
    op.drop_table("dataset_version")
