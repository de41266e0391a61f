import type { Layout, Size } from '../model';
import { balancedCandidates, featureCandidates, gridCandidate, isFirstLarge } from './candidates';
import { likeness } from './measures';
import { byCost, type Candidate, type Structure } from './rating';

export interface Suggestion {
  layout: Layout;
  kind: 'best' | 'feature' | Structure;
}

const MAX_SUGGESTIONS = 6;
/** Layouts more alike than this cannot be told apart as thumbnails. */
const TWIN_LIKENESS = 0.8;
/** A best layout whose first photo is this much larger than the rest already features it. */
const LARGE_LEAD = 1.5;

/** What it takes to be offered beside the best layout, the feature and the grid. */
const MAX_EXTRA_LIKENESS = 0.7;
const MAX_EXTRA_MISFIT = 0.52;
const maxCropOverBest = (count: number): number => 0.1 + 0.5 / count;
const EXTRA_STRUCTURES: readonly Structure[] = ['rows', 'columns', 'mosaic'];

const differs = (candidate: Candidate, others: readonly Candidate[], limit: number): boolean =>
  !others.includes(candidate) &&
  others.every((other) => likeness(candidate.cells, other.cells) <= limit);

/** A single photo may have no candidates, since there is nothing to split. */
function rank(
  photos: readonly Size[],
  canvas: Size,
): { best?: Candidate; grid?: Candidate; balanced: Candidate[] } {
  const grid = gridCandidate(photos, canvas);
  const balanced = balancedCandidates(photos, canvas)
    .concat(grid ?? [])
    .sort(byCost);
  // The grid is always offered, so a near twin of it cannot come first.
  const best = balanced.find((one) => !grid || one === grid || differs(one, [grid], TWIN_LIKENESS));
  return { best, grid, balanced };
}

/** The first suggestion, without the work of finding the others. */
export const bestLayout = (photos: readonly Size[], canvas: Size): Layout =>
  rank(photos, canvas).best?.layout ?? 'cell';

/** Up to six layouts for 1 to 12 photos, whose sizes are as seen. Photo i goes in cell i. */
export function suggestLayouts(photos: readonly Size[], canvas: Size): Suggestion[] {
  const { best, grid, balanced } = rank(photos, canvas);
  if (!best) return [{ layout: 'cell', kind: 'best' }];
  const features = featureCandidates(photos, canvas);
  const chosen = grid && best.structure !== 'grid' ? [best, grid] : [best];

  const isGoodExtra = (candidate: Candidate): boolean =>
    chosen.length < MAX_SUGGESTIONS &&
    candidate.meanCrop <= best.meanCrop + maxCropOverBest(photos.length) &&
    candidate.misfit <= MAX_EXTRA_MISFIT &&
    differs(candidate, chosen, MAX_EXTRA_LIKENESS);
  const addOneOf = (candidates: readonly Candidate[]): void => {
    const extra = candidates.find(isGoodExtra);
    if (extra) chosen.push(extra);
  };

  const needsFeature = !isFirstLarge(best.cells, LARGE_LEAD);
  const feature =
    features.find(isGoodExtra) ??
    features.find((candidate) => needsFeature && differs(candidate, chosen, TWIN_LIKENESS));
  if (feature) chosen.splice(1, 0, feature);
  EXTRA_STRUCTURES.filter((structure) => structure !== best.structure).forEach((structure) =>
    addOneOf(balanced.filter((candidate) => candidate.structure === structure)),
  );
  addOneOf(features);
  balanced.forEach((candidate) => addOneOf([candidate]));

  const kindOf = (candidate: Candidate): Suggestion['kind'] => {
    if (candidate === best) return 'best';
    return features.includes(candidate) ? 'feature' : candidate.structure;
  };
  return chosen.map((candidate) => ({ layout: candidate.layout, kind: kindOf(candidate) }));
}
