import type { ItemRow } from '../../database/tables/items.ts';
import { getDocumentSteps } from './files/documentSteps.ts';
import { PHOTO_STEPS } from './files/photoSteps.ts';
import { VOICE_STEPS } from './files/recordingSteps.ts';
import { storeOriginalStep } from './files/storeOriginal.ts';
import { pageStep } from './links/pageStep.ts';
import type { Step, StepContext } from './step.ts';
import { storeResult } from './storeResult.ts';

function getSteps(item: ItemRow): Step[] {
  switch (item.type) {
    case 'link':
      return [pageStep];
    case 'photo':
      return [storeOriginalStep, ...PHOTO_STEPS];
    case 'voice':
      return [storeOriginalStep, ...VOICE_STEPS];
    case 'document':
      return [storeOriginalStep, ...getDocumentSteps(item)];
    case 'location':
    case 'text':
      return [];
  }
}

async function completeStep(context: StepContext, step: Step): Promise<ItemRow> {
  if (context.item.status === 'received' && step !== storeOriginalStep) {
    await storeResult(context, { status: 'processing' });
  }
  return storeResult(context, await step.runStep(context), step);
}

/** Runs the steps of the item's type that are not completed, and returns the item. Stops if a step changes the type. */
export async function runSteps(context: StepContext): Promise<ItemRow> {
  let { item } = context;
  for (const step of getSteps(item)) {
    if (item.type === context.item.type && !item.completedSteps.includes(step.name)) {
      item = await completeStep({ ...context, item }, step);
    }
  }
  return item;
}
