import type { DistractorType } from './content';

/** What the learner reads about each distractor type. `advice` may contain markup. */
export const DISTRACTOR_LABELS: Record<DistractorType, { title: string; advice: string }> = {
  out_of_scope: {
    title: 'Beside the point',
    advice: 'Sharing the topic is not enough. Ask ==what the option changes== about the question.',
  },
  wrong_conclusion: {
    title: 'Misses the claim',
    advice: 'Put ==the exact claim== in your own words before you read the options.',
  },
  already_ruled_out: {
    title: 'Already ruled out',
    advice: 'Before you choose, ==reread the text== for a detail that closes the option off.',
  },
  too_strong: {
    title: 'Too strong',
    advice: 'Be wary of ==all== or ==never== when the text supports only *some*.',
  },
  not_required: {
    title: 'Helpful, not needed',
    advice: '==Negate the option.== If the argument survives, it was never needed.',
  },
  no_real_reason: {
    title: 'No real reason',
    advice: 'Habit, popularity and authority are not reasons. Look for ==a real consequence==.',
  },
  too_narrow: {
    title: 'Only part of it',
    advice: 'A true option can still be wrong. Check that it ==covers the whole== question.',
  },
  opposite: {
    title: 'Opposite effect',
    advice: 'Reread the question last, and check ==which way the option pushes==.',
  },
  reversed_logic: {
    title: 'Back to front',
    advice:
      'Draw an arrow for ==what leads to what==, and see that the option keeps its direction.',
  },
  restatement: {
    title: 'Repeats the text',
    advice: 'Familiar words feel safe. Ask ==what the option adds== to what you were told.',
  },
  unsupported: {
    title: 'Not in the text',
    advice: 'If you cannot ==point to the words== that support an option, let it go.',
  },
  distortion: {
    title: 'Twists a detail',
    advice: 'When an option borrows the text’s words, ==compare them one by one==.',
  },
  wrong_comparison: {
    title: 'Wrong comparison',
    advice: 'Name ==the group, period and measure== in the text, then match all three.',
  },
  missed_signal: {
    title: 'Missed the signal',
    advice: 'Find ==the connector== first: *yet*, *so* and *even* tell you what must come next.',
  },
  wrong_relationship: {
    title: 'Different link',
    advice: 'State the link as ==one precise sentence==, and try it on every pair.',
  },
  wrong_sense: {
    title: 'Another meaning',
    advice: '==Swap in a synonym== for the word, and see whether the sentence still holds.',
  },
};
