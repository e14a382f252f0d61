skills:
  - reference_words
  - time_sequence
  - cause_and_effect
  - problem_and_solution
  - contrast_and_concession
  - claim_and_example
  - process_steps
  - argument_structure
  - question_and_answer
strategyNote: |-
  Five sentences can be arranged in 120 ways, so trying out whole orders wastes time. ==Build pairs first==: almost every sentence leans on something said just before it, and your job is to find what.
  1. Read all the sentences once and say to yourself what the paragraph is about.
  2. Find the words that point backwards: pronouns, “this”, “such”, “the other”, “instead”, “therefore”. Ask what each one needs, and which sentence supplies it.
  3. Choose the opener. It must make sense to someone who has read nothing else.
  4. Join your pairs by following the thought: a problem before its remedy, a belief before its correction, a cause before its result.
  5. Read the whole paragraph through, then try the sentence you are least sure of in every other position.
  The right order is the one in which every reference has something to refer to and every connector tells the truth. An order that can merely be understood with some effort is not enough.
  Watch for three traps. A broad, quotable sentence looks like an opener but is often the conclusion. Two sentences that share a noun need not be neighbours, so ==match ideas rather than words==. And the earliest event does not always come first: “had” often signals that the writer is looking back. In hard sets, expect a reference to be reworded, so that a fall in prices returns as “the bargain”.
workedExamples:
  - level: easy
    problem: |-
      A. These scraps were stitched together in layers to make a quilt.
      B. In many Bengal households, a sari too worn to wear was never simply thrown away.
      C. When that too wore thin, it was cut down once more, into wraps for a baby.
      D. Its weak parts were torn off, and the sound pieces were put by.
    prompt: Put the sentences in order to form a paragraph.
    steps:
      - heading: Find the opener
        text: “These scraps”, “that too” and “Its weak parts” all point backwards. Only the sentence about the worn sari stands alone, so B opens.
      - heading: Trace the scraps
        text: B mentions a whole sari, not scraps. The pieces appear in D, where “Its” means the sari’s. That gives B, D, A.
      - heading: Place the last sentence
        text: “That too wore thin” needs ==a second thing that can wear out==, which is the quilt. The order is BDAC.
  - level: medium
    problem: |-
      A. The second group did go faster, but only for the first week.
      B. Neither, to judge by these results, could be hurried for long by money alone.
      C. A packing firm offered a bonus for speed to both its veterans and its recruits.
      D. By the end of the month they had slipped back to their old pace, which the veterans had never left.
    prompt: Put the sentences in order to form a paragraph.
    steps:
      - heading: Set the scene
        text: C introduces the firm, the bonus and two groups of workers. Every other sentence relies on it.
      - heading: Notice the competition
        text: Both “The second group” and “Neither” could refer to the pair in C. But B also speaks of “these results”, and C reports none, so B must wait.
      - heading: Build the firm pair
        text: In D, “they” slip back to their old pace. They must have speeded up first, so D follows A.
      - heading: Put evidence before verdict
        text: “Neither” ==sums up results for both groups==, and we learn about the veterans only in D. The order is CADB.
  - level: hard
    problem: |-
      A. A signal that anyone can now send for nothing will, after all, distinguish nobody.
      B. Software has now removed the labour, and applicants have understandably rejoiced.
      C. Employers never valued the covering letter much for what it said.
      D. They may be celebrating the loss of their best means of standing out.
      E. What counted was that it took an evening to write, which nobody would spend on a job he did not want.
    prompt: Put the sentences in order to form a paragraph.
    steps:
      - heading: Doubt the grand opener
        text: A is broad enough to sound like a beginning. But “after all” gives a reason for something already said, and “now” needs a change to have been described. Keep it aside.
      - heading: Complete the contrast
        text: C says what employers did not value, and E says what they did. They form a pair, and C needs nothing before it.
      - heading: Look for reworded links
        text: “The labour” in B is the evening of writing in E. “Celebrating” in D rewords “rejoiced” in B. That gives C, E, B, D.
      - heading: Ask what needs explaining
        text: D makes a surprising claim, and A ==supplies the reason for it==, with “distinguish nobody” answering “standing out”. Placed before D, it would cut “They” off from the applicants. The order is CEBDA.
