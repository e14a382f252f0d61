import { z } from 'zod';

import {
  CAUSE_EFFECT_OPTIONS,
  CLAIM_OPTIONS,
  hasFixedOptions,
  type SectionDefinition,
} from './section-definitions';
import { getItemAt } from '../../src/domain/collections';
import { shuffleItems, type Random } from '../../src/domain/random';

const rivals = z.array(z.string()).min(3).max(5);

export const drawFileSchema = z.array(
  z.looseObject({
    id: z.string(),
    /** The candidate options, or one list for each blank. Omitted where options are fixed. */
    rivals: z.union([rivals, z.array(rivals)]).optional(),
    drawn: z.union([z.string(), z.array(z.string())]).optional(),
  }),
);

type DrawEntry = z.infer<typeof drawFileSchema>[number];

/** Returns a function that deals the fixed options in shuffled rounds, so that keys stay balanced. */
function createFixedKeyDealer(definition: SectionDefinition, entryCount: number, random: Random) {
  const options =
    definition.format === 'claims'
      ? CLAIM_OPTIONS.map(({ text }) => text)
      : CAUSE_EFFECT_OPTIONS.map(({ relation }) => relation);
  const optionOrder = shuffleItems<string>(options, random);
  const keys = shuffleItems(
    Array.from({ length: entryCount }, (_, index) =>
      getItemAt(optionOrder, index % optionOrder.length),
    ),
    random,
  );
  return (entryIndex: number) => getItemAt(keys, entryIndex);
}

function drawRival({ id, rivals: candidates }: DrawEntry, random: Random): string | string[] {
  if (!candidates) throw new Error(`${id}: rivals: expected a list of 3 to 5 options`);
  const drawOne = (options: string[]) => getItemAt(shuffleItems(options, random), 0);
  return candidates.every((candidate) => typeof candidate === 'string')
    ? drawOne(candidates)
    : candidates.map(drawOne);
}

/** Sets `drawn` on every entry that lacks it. An existing draw is never replaced. */
export function drawKeys(
  entries: DrawEntry[],
  definition: SectionDefinition,
  random: Random,
): DrawEntry[] {
  const dealFixedKey = createFixedKeyDealer(definition, entries.length, random);
  return entries.map((entry, index) => ({
    ...entry,
    drawn:
      entry.drawn ?? (hasFixedOptions(definition) ? dealFixedKey(index) : drawRival(entry, random)),
  }));
}
