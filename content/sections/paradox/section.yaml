skills:
  - hidden_factor
  - changed_behaviour
  - side_effect
  - selection_effect
  - changed_mix
  - misleading_measure
  - rate_and_total
  - timing
  - hidden_incentive
  - surviving_evidence
strategyNote: |-
  A paradox question gives two facts that seem unable to go together. Neither is mistaken. They clash only because you have assumed something, and the answer is the new fact that ==lets both be true at once==.
  1. State the puzzle in one line: “This is so, and yet that is so.” The second fact usually follows “yet”, “but” or “nevertheless”.
  2. Read each fact exactly. Who is counted, over what period, and is the figure a total, an average or a share?
  3. Name the assumption behind your surprise. Did you take it that nothing else changed, that the two groups were alike, or that everything that happened was recorded?
  4. Try each option against both facts. In harder questions, the answer looks unrelated until you ==join it to a detail in the passage==.
  Take the passage and every option as true. The answer need not prove what happened, but it must show how the two facts can fit together without your inventing a third.
  The commonest trap explains one fact and leaves the other as odd as before. A second pushes the wrong way and deepens the puzzle. A third is the familiar explanation that you thought of first, which the wording of the passage has already excluded. Finally, something that was equally true before and after, or of both groups, cannot by itself explain a difference between them.
workedExamples:
  - level: easy
    problem: |-
      A tailor bought a machine that stitches a shirt in half the time that her old one took. She works the same hours as before and always has orders waiting. Yet she now finishes fewer shirts each week.
      A. The new machine uses more electricity than the old one.
      B. The new machine breaks down less often than the old one.
      C. The assistant who used to cut all her cloth has left.
      D. A shop selling ready-made shirts has opened nearby.
    prompt: Which option, if true, best explains the fall in her output?
    steps:
      - heading: State the puzzle
        text: Stitching is faster, and yet fewer shirts are finished in the same hours.
      - heading: Name the assumption
        text: We expected more shirts because we assumed that the rest of her work was unchanged.
      - heading: Clear the traps
        text: A is about cost, not output. B should give her more shirts, so it deepens the puzzle. D might reduce her orders, but she always has some waiting.
      - heading: Choose the answer
        text: If she must now do the cutting herself, ==less of her day is spent at the machine==. The answer is C.
  - level: medium
    problem: |-
      A juice stall sells only two sizes of glass. This summer it raised the price of both, and it gives no discounts. Nevertheless, the average amount that it receives for a glass of juice is lower than it was last summer.
      A. The higher prices have driven some customers to another stall.
      B. Many customers who used to order the large glass now take the small one.
      C. Fruit costs the stall much more than it did last summer.
      D. The price of the large glass went up by more than that of the small one.
    prompt: Which option, if true, best resolves the apparent contradiction?
    steps:
      - heading: State the puzzle
        text: Each size costs more, and yet the average glass brings in less.
      - heading: Read the measure exactly
        text: The figure is money received per glass. It is neither total takings nor profit.
      - heading: Clear the traps
        text: A would explain lower total takings, and C would explain lower profit. D says how the prices rose, but no rise can pull an average down by itself.
      - heading: Choose the answer
        text: An average depends on the mix. If ==cheap glasses now make up more of the sales==, it can fall while both prices rise. The answer is B.
  - level: hard
    problem: |-
      A driving school enters a learner for the licence test only when the learner’s instructor agrees. Learners are allotted to instructors by lot. Independent checks show that, after any given number of lessons, Mr Dabhi’s learners drive better than anyone else’s. Yet they fail their first test more often than the others do.
      A. Nervous beginners often ask to be taught by Mr Dabhi.
      B. The licence test has been made considerably harder in recent years.
      C. Mr Dabhi’s learners have fewer accidents once they are licensed.
      D. Mr Dabhi is the instructor most anxious to spare learners the cost of lessons.
    prompt: Which option, if true, best explains the test results?
    steps:
      - heading: State the puzzle
        text: His learners are better, and yet they fail more often.
      - heading: Read the comparison exactly
        text: They are better after the same number of lessons. We assumed that everyone takes the test after the same number, but the instructor decides when.
      - heading: Check the tempting options
        text: A is the familiar explanation, but learners are allotted by lot, whatever they ask for. B affects every instructor’s learners. C confirms the first fact and leaves the failures unexplained.
      - heading: Join the two facts
        text: An instructor who wants to save learners money will ==enter them for the test after fewer lessons==. They can be ahead lesson for lesson and still be less ready on the day. The answer is D.
