"""Answers a Scenario: loads both sides, compares them and assembles the result."""

from statistics import fmean

from sqlalchemy.orm import Session

from signal_caller.account.models import Plan
from signal_caller.dataset.catalog.stats import Stat
from signal_caller.dataset.condition_wording import format_filter
from signal_caller.dataset.observations import Observation, apply_latest_team
from signal_caller.dataset.snapshot import get_snapshot
from signal_caller.inference.comparison import SampleSummary, compare_samples
from signal_caller.inference.verdict import MIN_SAMPLE_SIZE, decide_direction, decide_verdict
from signal_caller.scenario import wording
from signal_caller.scenario.game_list import describe_game
from signal_caller.scenario.question import resolve_question
from signal_caller.scenario.samples import ScenarioSamples, load_samples
from signal_caller.scenario.schemas import (
    RelatedStat,
    ScenarioGame,
    ScenarioPreview,
    ScenarioResult,
    ScenarioSide,
    ScenarioSpec,
    SidePreview,
)
from signal_caller.scenario.sides import Side


def count_side_games(session: Session, spec: ScenarioSpec, plan: Plan) -> ScenarioPreview:
    question = resolve_question(spec, plan, get_snapshot(session))
    samples = load_samples(session, question)
    return ScenarioPreview(
        side_a=_preview_side(question.sides.side_a, len(samples.rows_a)),
        side_b=_preview_side(question.sides.side_b, len(samples.rows_b)),
        min_game_count=MIN_SAMPLE_SIZE,
    )


def compute_scenario(session: Session, spec: ScenarioSpec, plan: Plan) -> ScenarioResult:
    snapshot = get_snapshot(session)
    question = resolve_question(spec, plan, snapshot)
    sides = question.sides
    samples = load_samples(session, question)
    all_rows = samples.rows_a + samples.rows_b
    games_a = [describe_game(row, question) for row in reversed(samples.rows_a)]
    games_b = [describe_game(row, question) for row in reversed(samples.rows_b)]

    comparison = compare_samples(
        [row[spec.stat] for row in samples.rows_a], [row[spec.stat] for row in samples.rows_b]
    )
    verdict = decide_verdict(comparison)
    diff_lo, diff_hi = comparison.interval or (None, None)
    return ScenarioResult(
        side_a=_build_side(sides.side_a, comparison.sample_a, games_a),
        side_b=_build_side(sides.side_b, comparison.sample_b, games_b),
        diff=comparison.difference,
        diff_lo=diff_lo,
        diff_hi=diff_hi,
        p_value=comparison.p_value,
        cohens_d=comparison.cohens_d,
        direction=decide_direction(verdict, comparison.difference),
        verdict=verdict,
        player=apply_latest_team(question.player, all_rows),
        teammate=apply_latest_team(sides.teammate, all_rows) if sides.teammate else None,
        title=wording.format_title(question),
        headline=wording.format_headline(question, comparison, verdict),
        explanation=wording.format_explanation(question, comparison, verdict),
        stat_label=question.stat.label,
        unit_label=wording.RATE_UNIT_LABEL if sides.is_play_level else "per game",
        is_rate=sides.is_play_level,
        decimal_places=wording.choose_decimal_places(comparison),
        caveats=wording.list_caveats(question, comparison),
        related_stats=[_compare_related_stat(stat, samples) for stat in question.related_stats],
        filter_labels=[format_filter(condition) for condition in question.filters],
        exclusions=samples.exclusions,
        freshness=snapshot.play_freshness if question.is_play_level else snapshot.freshness,
    )


def _preview_side(side: Side, game_count: int) -> SidePreview:
    return SidePreview(label=side.label, short_label=side.short_label or side.label, n=game_count)


def _build_side(side: Side, summary: SampleSummary, games: list[ScenarioGame]) -> ScenarioSide:
    lo90, hi90 = summary.interval or (None, None)
    return ScenarioSide(
        **dict(_preview_side(side, summary.size)),
        mean=summary.mean,
        median=summary.median,
        lo90=lo90,
        hi90=hi90,
        games=games,
    )


def _compare_related_stat(stat: Stat, samples: ScenarioSamples) -> RelatedStat:
    mean_a, mean_b = _compute_mean(stat, samples.rows_a), _compute_mean(stat, samples.rows_b)
    return RelatedStat(
        stat=stat.id,
        label=f"{stat.label} %" if stat.is_percentage else stat.label,
        mean_a=mean_a,
        mean_b=mean_b,
        diff=None if mean_a is None or mean_b is None else mean_b - mean_a,
    )


def _compute_mean(stat: Stat, rows: list[Observation]) -> float | None:
    values = [row[stat.id] for row in rows if row[stat.id] is not None]
    return fmean(values) if values else None
