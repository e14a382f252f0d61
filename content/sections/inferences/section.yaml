skills:
  - conditionals
  - quantifiers
  - rates_and_counts
  - comparisons
  - timelines
  - causal_chains
  - rules_and_exceptions
  - weighing_evidence
strategyNote: |-
  An inference question gives you facts and asks what follows from them. Accept the facts, and look for the option that you get by ==joining two or more of them, with nothing added==.
  1. Read the stem. “Must be true” asks for certainty. “Best supported” asks for the option that the facts make very likely.
  2. Mark the words that set limits: all, most, some, only, unless, before, per cent. Note which group each one describes.
  3. Find the term that two statements share, and link them there. Start from a definite fact, such as something that did or did not happen.
  4. Attack each option. ==Try to imagine the passage true and the option false.== If you easily can, reject it. With rates and averages, try small round numbers.
  “Some” means at least one and “most” means more than half; neither rules out all. “Only members may vote” tells you that every voter is a member, not that every member may vote. Two majorities of the same group must overlap, but majorities of different groups need not.
  The commonest trap runs a rule backwards: rain cancels the match, so a cancelled match is taken to prove rain. Others turn a share into a number, apply an average to an individual, or pick a winner between two effects that pull in opposite directions. Be wary, too, of an option that is merely likely in real life. Strong wording is not a fault in itself: if the facts prove “never”, then “never” is the answer.
workedExamples:
  - level: easy
    problem: |-
      A tailor promises next-day delivery only on orders that need no embroidery. She charges extra for every order that needs lining. Yesterday she promised to deliver Meera’s jacket the next day, and charged her extra for it.
      A. Meera’s jacket needs lining.
      B. Meera’s jacket needs no embroidery.
      C. Meera paid extra for the quick delivery.
      D. Every order without embroidery is delivered the next day.
    prompt: If the statements are true, which option must also be true?
    steps:
      - heading: Start from the facts
        text: Two things definitely happened. The jacket was promised for the next day, and it cost extra.
      - heading: Check each rule’s direction
        text: Lining leads to an extra charge, but an extra charge need not mean lining. The word “only” works the other way, so a next-day promise does mean no embroidery.
      - heading: Find the counterexamples
        text: The charge could be for special buttons, which defeats both A and C. The tailor could take a week over a plain suit, which defeats D.
      - heading: Choose the answer
        text: The promise is ==made only when there is no embroidery==, and Meera received it. The answer is B.
  - level: medium
    problem: |-
      Five years ago, 40 per cent of a bakery’s sales by value came from bread. Today bread provides only 25 per cent, although the bakery takes more money for bread than it did then. Everything else that it sells is either a cake or a biscuit.
      A. The bakery sells more loaves than it did five years ago.
      B. The bakery takes more money for cakes than it did five years ago.
      C. The bakery’s total sales have risen by more than half in five years.
      D. Cakes now bring in more money than bread does.
    prompt: Which option follows logically from the statements?
    steps:
      - heading: Separate share from amount
        text: Bread’s share has fallen while its amount has risen. Both can happen only if the total has grown.
      - heading: Try round numbers
        text: Suppose that sales used to be ₹100, with ₹40 from bread. Bread now brings in more than ₹40 and is a quarter of the total, so the total exceeds ₹160.
      - heading: Find the counterexamples
        text: Higher prices could bring in more money from fewer loaves, which defeats A. Biscuits could supply all the growth while cakes sell very little, which defeats B and D.
      - heading: Choose the answer
        text: Sales have gone ==from 100 to more than 160==, a rise of over half. The answer is C.
  - level: hard
    problem: |-
      Most of the guides at a wildlife park speak French, and most of the guides are licensed to drive. Every French-speaking guide who is licensed to drive works on the dawn safari. Nobody who works on the dawn safari lives outside the park. Most of the people who live inside the park are forest guards.
      A. Some of the guides are also forest guards.
      B. Most of the guides work on the dawn safari.
      C. Some guides who live outside the park cannot speak French.
      D. Some people who live inside the park speak French.
    prompt: Which option can be properly inferred from the statements?
    steps:
      - heading: Look for two majorities
        text: The French speakers and the drivers are both majorities of the same group, the guides. At least one guide must therefore be both.
      - heading: Follow that guide
        text: A French-speaking driver works on the dawn safari, and so must live inside the park.
      - heading: Find the counterexamples
        text: The guides could all be among the residents who are not guards, which defeats A. With ten guides, six French speakers and six drivers may overlap in just two, which defeats B. Every guide could live inside the park, which defeats C.
      - heading: Choose the answer
        text: The overlap guarantees ==at least one French speaker living in the park==. The answer is D.
