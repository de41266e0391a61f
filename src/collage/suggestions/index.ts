import { gridLayout } from '../grid';
import type { Layout, Size } from '../model';
import { balancedCandidates, byCost, featureCandidates, gridCandidates } from './candidates';
import { featuresFirst, likeness, mean, type Candidate } from './rating';

export interface Suggestion {
  layout: Layout;
  kind: 'best' | 'feature' | 'grid' | 'rows' | 'columns' | 'mosaic';
}

const MAX_SUGGESTIONS = 6;
/** Layouts more alike than this cannot be told apart as thumbnails. */
const MAX_LIKENESS = 0.72;
/** How much more of each photo than the best layout an optional one may crop. */
const MAX_EXTRA_CROP = 0.2;

const ranked = (photos: readonly Size[], canvas: Size): Candidate[] =>
  gridCandidates(photos, canvas).concat(balancedCandidates(photos, canvas)).sort(byCost);

/** The first suggestion, without the work of finding the others. */
export const bestLayout = (photos: readonly Size[], canvas: Size): Layout =>
  ranked(photos, canvas)[0]?.layout ?? gridLayout({ rows: photos.length, cols: 1 });

/** Up to six layouts for 1 to 12 photos, whose sizes are as seen. Photo i goes in cell i. */
export function suggestLayouts(photos: readonly Size[], canvas: Size): Suggestion[] {
  const balanced = ranked(photos, canvas);
  const [best] = balanced;
  if (!best) return [{ layout: bestLayout(photos, canvas), kind: 'best' }];
  const features = featureCandidates(photos, canvas);
  const chosen = [best];
  const isNew = (candidate: Candidate): boolean =>
    chosen.every((other) => likeness(candidate, other) <= MAX_LIKENESS);

  const feature = features.find(isNew) ?? features[0];
  if (feature && !featuresFirst(best)) chosen.push(feature);
  const grid = balanced.find(({ structure }) => structure === 'grid');
  if (grid && grid !== best) chosen.push(grid);
  for (const candidate of balanced.concat(features).sort(byCost)) {
    if (chosen.length === MAX_SUGGESTIONS) break;
    if (mean(candidate.crops) <= mean(best.crops) + MAX_EXTRA_CROP && isNew(candidate))
      chosen.push(candidate);
  }
  return chosen.map((candidate) => ({
    layout: candidate.layout,
    kind:
      candidate === best ? 'best' : features.includes(candidate) ? 'feature' : candidate.structure,
  }));
}
