"""Simulates a game drive by drive, so that its score, box score and plays agree."""

from itertools import count, cycle
from random import Random

from dev.sample_dataset.offense import Offense, Row
from dev.sample_dataset.planted_effects import requires_overtime
from dev.sample_dataset.schedule import Game

# Chosen so that the planted "Probably noise" Scenario has p = 0.40.
SEED = 466
PLAYS_PER_QUARTER = 34
MAX_OVERTIME_PLAY_COUNT = 24
MAX_FIELD_GOAL_DISTANCE = 56
# The end zone and the holder's depth.
FIELD_GOAL_OFFSET_YARDS = 18


class GameSimulation:
    def __init__(self, game: Game, seed: str) -> None:
        self.game = game
        self.plays: list[Row] = []
        self.has_overtime = False
        self._random = Random(seed)
        self.away, self.home = (Offense(team, game, self._random) for team in game.teams)

        possessions = cycle([(self.away, self.home), (self.home, self.away)])
        while len(self.plays) < 4 * PLAYS_PER_QUARTER:
            self._simulate_drive(*next(possessions))
        play_limit = len(self.plays) + MAX_OVERTIME_PLAY_COUNT
        while self.away.score == self.home.score and len(self.plays) < play_limit:
            self.has_overtime = True
            self._simulate_drive(*next(possessions))

    def _simulate_drive(self, offense: Offense, opponent: Offense) -> None:
        yards_to_goal, down, yards_to_go = self._random.randint(60, 88), 1, 10
        while True:
            situation = self._describe_situation(offense, opponent, down, yards_to_go)
            play = self._simulate_play(offense, down, yards_to_go, yards_to_goal)
            self.plays.append(situation | play)
            if play.get("td_player_id"):
                offense.score += 6
                situation = self._describe_situation(offense, opponent, None, 0)
                self.plays.append(situation | offense.simulate_extra_point())
                return

            yards = play.get("yards_gained", 0)
            yards_to_goal -= yards
            down, yards_to_go = down + 1, yards_to_go - yards
            if yards_to_go <= 0:
                down, yards_to_go = 1, min(10, yards_to_goal)
            if down > 4 or play.get("interception") or play.get("fumble_lost"):
                return

    def _simulate_play(
        self, offense: Offense, down: int, yards_to_go: int, yards_to_goal: int
    ) -> Row:
        if down == 4 and yards_to_go > 1:
            distance = yards_to_goal + FIELD_GOAL_OFFSET_YARDS
            is_in_range = distance <= MAX_FIELD_GOAL_DISTANCE
            return offense.simulate_field_goal(distance) if is_in_range else {"play_type": "punt"}
        pass_rate = 0.85 if down == 3 and yards_to_go > 3 else 0.54
        if self._random.random() < pass_rate:
            return offense.simulate_pass(yards_to_goal)
        return offense.simulate_run(yards_to_goal)

    def _describe_situation(
        self, offense: Offense, opponent: Offense, down: int | None, yards_to_go: int
    ) -> Row:
        return {
            "play_id": len(self.plays) + 1,
            "posteam": offense.team,
            "qtr": 5 if self.has_overtime else min(4, len(self.plays) // PLAYS_PER_QUARTER + 1),
            "down": down,
            "ydstogo": yards_to_go,
            "score_differential": offense.score - opponent.score,
        }


def simulate_game(game: Game) -> GameSimulation:
    """Each game has its own seed, so its result does not depend on which others are simulated."""
    simulations = (GameSimulation(game, f"{SEED} {game.id} {attempt}") for attempt in count())
    return next(item for item in simulations if item.has_overtime or not requires_overtime(game))
