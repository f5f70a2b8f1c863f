import { separateLabels } from "./label-layout";

const CHART_WIDTH = 300;

test.each([
  { behavior: "keeps distant labels at their bounds", centers: [50, 200], expected: [50, 200] },
  { behavior: "moves overlapping labels apart", centers: [148, 152], expected: [130, 170] },
  { behavior: "keeps both labels inside the left edge", centers: [0, 5], expected: [20, 60] },
  {
    behavior: "keeps both labels inside the right edge",
    centers: [300, 300],
    expected: [240, 280],
  },
] as const)("separateLabels $behavior", ({ centers: [leftX, rightX], expected }) => {
  expect(separateLabels({ x: leftX, width: 40 }, { x: rightX, width: 40 }, CHART_WIDTH)).toEqual(
    expected,
  );
});
