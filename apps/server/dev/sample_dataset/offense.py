"""One team's offense in one game. Each play returns its play-by-play columns."""

from collections import Counter, defaultdict
from random import Random
from typing import Any

from dev.sample_dataset.league import Player
from dev.sample_dataset.planted_effects import CARRY_WEIGHTS, get_target_weight, list_lineup
from dev.sample_dataset.schedule import Game

Row = dict[str, Any]

FIELD_GOAL_RANGES = ["0_19", "0_19", "20_29", "30_39", "40_49", "50_59"]


class Offense:
    def __init__(self, team: str, game: Game, random: Random) -> None:
        self.team = team
        self.score = 0
        self.lineup = list_lineup(team, game)
        # By the column names of `stats_player_week`.
        self.box_score: dict[Player, Counter[str]] = defaultdict(Counter)
        self._random = random
        self._quarterback = next(player for player in self.lineup if player.position == "QB")
        self._kicker = next(player for player in self.lineup if player.position == "K")
        self._carry_weights = [CARRY_WEIGHTS.get(player.role, 0) for player in self.lineup]
        self._target_weights = [get_target_weight(item, self.lineup, game) for item in self.lineup]

    def simulate_run(self, yards_to_goal: int) -> Row:
        [rusher] = self._random.choices(self.lineup, self._carry_weights)
        yards = min(yards_to_goal, round(self._random.expovariate(1 / 5.6)) - 1)
        is_touchdown = yards == yards_to_goal
        is_fumble = not is_touchdown and self._random.random() < 0.01
        self.box_score[rusher].update(
            carries=1, rushing_yards=yards, rushing_tds=is_touchdown, rushing_fumbles_lost=is_fumble
        )
        return {
            "play_type": "run",
            "yards_gained": yards,
            "rusher_player_id": rusher.id,
            "rushing_yards": yards,
            "rush_touchdown": int(is_touchdown),
            "td_player_id": rusher.id if is_touchdown else None,
            "fumble_lost": int(is_fumble),
            "fumbled_1_player_id": rusher.id if is_fumble else None,
        }

    def simulate_pass(self, yards_to_goal: int) -> Row:
        play = {"play_type": "pass", "pass_attempt": 1, "passer_player_id": self._quarterback.id}
        if self._random.random() < 0.06:
            return play | {"sack": 1, "yards_gained": -min(7, 99 - yards_to_goal)}

        [receiver] = self._random.choices(self.lineup, self._target_weights)
        mean_air_yards = {"RB": 2, "TE": 6}.get(receiver.position, 9)
        air_yards = min(yards_to_goal, round(self._random.expovariate(1 / mean_air_yards)))
        completion_rate = 0.66 if self._quarterback.role == "QB1" else 0.55
        is_complete = self._random.random() < completion_rate
        is_intercepted = not is_complete and self._random.random() < 0.07
        self.box_score[self._quarterback].update(attempts=1, passing_interceptions=is_intercepted)
        self.box_score[receiver].update(targets=1, receiving_air_yards=air_yards)
        completion = self._complete_pass(receiver, air_yards, yards_to_goal) if is_complete else {}
        target = {"receiver_player_id": receiver.id, "air_yards": air_yards}
        return play | target | completion | {"interception": int(is_intercepted)}

    def simulate_field_goal(self, distance: int) -> Row:
        is_made = self._random.random() < 1.25 - distance / 100
        self.score += 3 * is_made
        self.box_score[self._kicker].update(
            {"fg_att": 1, f"fg_made_{FIELD_GOAL_RANGES[distance // 10]}": is_made}
        )
        return {
            "play_type": "field_goal",
            "kicker_player_id": self._kicker.id,
            "kick_distance": distance,
            "field_goal_result": "made" if is_made else "missed",
        }

    def simulate_extra_point(self) -> Row:
        is_made = self._random.random() < 0.95
        self.score += is_made
        self.box_score[self._kicker].update(pat_att=1, pat_made=is_made)
        return {
            "play_type": "extra_point",
            "kicker_player_id": self._kicker.id,
            "extra_point_result": "good" if is_made else "failed",
        }

    def _complete_pass(self, receiver: Player, air_yards: int, yards_to_goal: int) -> Row:
        yards = min(yards_to_goal, air_yards + round(self._random.expovariate(1 / 4.5)))
        is_touchdown = yards == yards_to_goal
        self.box_score[self._quarterback].update(
            completions=1, passing_yards=yards, passing_tds=is_touchdown
        )
        self.box_score[receiver].update(
            receptions=1, receiving_yards=yards, receiving_tds=is_touchdown
        )
        return {
            "complete_pass": 1,
            "yards_gained": yards,
            "passing_yards": yards,
            "receiving_yards": yards,
            "pass_touchdown": int(is_touchdown),
            "td_player_id": receiver.id if is_touchdown else None,
        }
