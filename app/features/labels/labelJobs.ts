/** Decides which items get a label, and how the labels are divided into files. */
import type { Item } from '@app/api/generated';

import { getLabelTag } from './drawLabel';
import type { LabelSettings } from './labelSettings';
import { findTagProblem, type TagProblem } from './symbols';

// A PDF is merged in memory, so a longer job is shared as several files.
const MAX_LABELS_PER_BATCH = 5000;

export interface UnprintableItem {
  item: Item;
  problem: TagProblem;
}

export interface LabelJob {
  printableItems: Item[];
  unprintableItems: UnprintableItem[];
}

/** The labels of one PDF file: the job's items from `start` up to, but not including, `end`. */
export interface LabelBatch {
  start: number;
  end: number;
  /** How many positions stay empty at the start of the first sheet. */
  startPosition: number;
}

export function planLabelJob(items: readonly Item[], settings: LabelSettings): LabelJob {
  const job: LabelJob = { printableItems: [], unprintableItems: [] };
  for (const item of items) {
    const problem = findTagProblem(getLabelTag(item), settings);
    if (problem) {
      job.unprintableItems.push({ item, problem });
    } else {
      job.printableItems.push(item);
    }
  }
  return job;
}

/** Every batch but the last ends with a full page. */
export function splitIntoBatches(
  labelCount: number,
  labelsPerPage: number,
  firstPosition: number,
): LabelBatch[] {
  const capacity = MAX_LABELS_PER_BATCH - (MAX_LABELS_PER_BATCH % labelsPerPage);
  const batches: LabelBatch[] = [];
  let start = 0;
  while (start < labelCount) {
    const startPosition = start === 0 ? firstPosition % labelsPerPage : 0;
    const end = Math.min(start + capacity - startPosition, labelCount);
    batches.push({ start, end, startPosition });
    start = end;
  }
  return batches;
}
