import type { Catalog } from "@signal-caller/api-client/schema";

import { type CatalogField, findField, type Position } from "../filters/catalog";
import { type AnalysisDraft, createPredictor } from "./draft";

export interface StartingPoint {
  id: "workload" | "gameFlow" | "venue";
  question: string;
  response: string;
  fields: CatalogField[];
}

/** The stats that count a position's chances to score, most important first. */
const WORKLOAD_STAT_IDS: Record<Position, [string, ...string[]]> = {
  QB: ["passAtt", "rushAtt"],
  RB: ["rushAtt", "targets"],
  WR: ["targets", "airYds"],
  TE: ["targets", "airYds"],
  K: ["fgAtt"],
};

export function getStartingPoints(
  catalog: Catalog,
  position: Position,
  scoringStatId: string,
): StartingPoint[] {
  const workloadStatIds = WORKLOAD_STAT_IDS[position];
  const findFields = (fieldIds: string[]) => fieldIds.flatMap((id) => findField(catalog, id) ?? []);
  return [
    {
      id: "workload",
      question: "What is volume worth?",
      response: scoringStatId,
      fields: findFields(workloadStatIds),
    },
    {
      id: "gameFlow",
      question: "Does game flow matter?",
      response: workloadStatIds[0],
      fields: findFields(["quarter", "scoreMargin"]),
    },
    {
      id: "venue",
      question: "Does the venue matter?",
      response: scoringStatId,
      fields: findFields(["location", "surface"]),
    },
  ];
}

export function applyStartingPoint(draft: AnalysisDraft, point: StartingPoint): AnalysisDraft {
  const predictors = point.fields.map(createPredictor);
  return { ...draft, response: point.response, predictors, model: "linear", reg: "none" };
}
