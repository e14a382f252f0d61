skills:
  - draw_conclusion
  - complete_contrast
  - explain_outcome
  - apply_analogy
  - bridge_a_turn
  - supply_reason
  - supply_reference
  - state_theme
  - set_up_reversal
strategyNote: |-
  One sentence has been removed from a paragraph. All four options will be on the topic, and all four may be true. Your task is to find ==the one that does the job the gap requires==.
  1. Read the whole paragraph and note where it turns. After “but” or “yet”, the author’s real point usually begins.
  2. Name the job. A closing sentence draws the lesson or finishes a contrast. A bridge leads from one idea to the next. An opening states the theme, or a belief that is about to be overturned.
  3. Collect the clues after the blank. Words such as “this”, “the second”, “instead” and “too” need something to point back to.
  4. Say the missing sentence roughly in your own words before you look at the options.
  5. Read your choice in place, with the sentence on each side.
  Judge by the paragraph alone. The best option ==leaves no sentence without a purpose==: if your choice makes an example or a detail pointless, look again.
  The usual traps are an ending that suits the first half but ignores the turn, a bridge that fits on one side only, and an opening that covers just one example. Be wary, too, of a wise-sounding remark that starts a new subject, and of an option that borrows the paragraph’s words to make a different point.
workedExamples:
  - level: easy
    problem: |-
      A town library abolished its fines, expecting to lose a good many books. Instead, volumes that had been missing for years began to appear in the returns box. Borrowers explained that they had always meant to bring them back, but that each passing week had made the sum owed larger and the visit to the desk more embarrassing. _____
      A. The fines had brought in less than they cost to collect.
      B. The fines had been keeping out the books they were meant to bring in.
      C. The fines had been too small for most borrowers to notice.
      D. The fines had fallen hardest on the families with the most children.
    prompt: Which sentence best completes the paragraph?
    steps:
      - heading: Find the surprise
        text: The library expected to lose books. “Instead”, long-lost books came back.
      - heading: Predict the ending
        text: The borrowers say that ==the growing fine kept them away==. The ending should say that the fines had worked against their purpose.
      - heading: Test the options
        text: Collection costs and large families are new subjects. Fines too small to notice would not have embarrassed anyone.
      - heading: Choose the answer
        text: The answer is B. The fines had been keeping the books out.
  - level: medium
    problem: |-
      A translator of menus can usually find an English word for each ingredient, and a patient one can explain each method of cooking. _____ A diner may be told, quite correctly, that he is getting rice boiled soft with lentils, and still have no idea that this is what a mother makes for a child with a fever, or what one longs for on the first wet evening of the year.
      A. What she cannot convey is how different the dish is from one kitchen to the next.
      B. What she must resist is the urge to make a plain dish sound grand.
      C. What she cannot supply is the place that a dish holds in people’s lives.
      D. What she most often gets wrong is the name of a local grain or pulse.
    prompt: Which sentence best fills the gap?
    steps:
      - heading: Read before the gap
        text: The first sentence lists what a translator can do, so expect a turn to what she cannot.
      - heading: Read after the gap
        text: The description is correct and plain. What the diner misses is ==when the dish is eaten and what it means to people==.
      - heading: Check both sides
        text: Variation between kitchens makes the right turn, but the example shows no variation. Nothing is made to sound grand, and “quite correctly” excludes a wrong name.
      - heading: Choose the answer
        text: The answer is C. It makes the turn and announces exactly what the example shows.
  - level: hard
    problem: |-
      _____ The old footbridge swayed and had a single rope for a handrail, and in forty years nobody fell from it. People crossed one at a time, in daylight, watching their feet. Its replacement is broad, rigid and railed on both sides, and meets every standard that the old one failed. People cross it at night, on motorcycles, while talking on the telephone. The clinic at its eastern end has had to order more plaster.
      A. A structure that looks unsafe is often sounder than it appears.
      B. Safety standards tend to be written with yesterday’s accidents in mind.
      C. People seldom value an improvement for as long as its builders hope.
      D. A visible danger can protect people by keeping them careful.
    prompt: Which sentence best opens the paragraph?
    steps:
      - heading: Compare the two cases
        text: Nobody fell from the frightening bridge. The clinic’s order for plaster tells you that people are breaking bones on the reassuring one.
      - heading: Find what explains it
        text: Each bridge is followed by a sentence on ==how people behave on it==. They took care on the first and take none on the second.
      - heading: Reject the near miss
        text: It is tempting to say that the old bridge was sounder than it looked. But its record is credited to careful walkers, and that opening would leave the new bridge with no purpose. How standards are written and whether people are grateful are never discussed.
      - heading: Choose the answer
        text: The answer is D. It accounts for both bridges.
