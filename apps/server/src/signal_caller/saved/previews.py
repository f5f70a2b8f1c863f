"""Extracts from a result what the Saved list shows of it."""

from signal_caller.analyze.schemas import AnalysisResult
from signal_caller.dataset.models import DatasetVersion
from signal_caller.saved.schemas import SavedAnalysisPreview, SavedPreviewBase, SavedScenarioPreview
from signal_caller.scenario.schemas import ScenarioResult, ScenarioSpec


def build_scenario_preview(spec: ScenarioSpec, result: ScenarioResult) -> SavedScenarioPreview:
    return SavedScenarioPreview(
        type="scenario",
        player_name=result.player.name,
        position=result.player.position,
        color=result.player.team_color,
        stat_label=result.stat_label,
        last_season=spec.seasons[1],
        freshness=result.freshness,
        teammate_name=result.teammate.name if result.teammate else None,
        verdict=result.verdict,
        diff=result.diff,
        decimal_places=result.decimal_places,
    )


def build_analysis_preview(result: AnalysisResult) -> SavedAnalysisPreview:
    return SavedAnalysisPreview(
        type="analysis",
        player_name=result.player.name if result.player else None,
        position=result.position,
        color=result.color,
        stat_label=result.response_label,
        last_season=result.seasons[1],
        freshness=result.freshness,
        model_label=result.model_label,
        r2=result.r2,
    )


def has_new_data(preview: SavedPreviewBase, dataset: DatasetVersion | None) -> bool:
    """Return whether the dataset has a later week than the result, or the rest of its week.

    A result whose seasons had all ended when it was computed cannot gain a game.
    """
    freshness = preview.freshness
    if dataset is None or preview.last_season < freshness.season:
        return False
    dataset_week = (dataset.last_season, dataset.last_week, dataset.is_last_week_complete)
    return dataset_week > (freshness.season, freshness.week, freshness.is_week_complete)
