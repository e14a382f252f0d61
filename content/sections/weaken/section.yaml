skills:
  - alternative_cause
  - selection_effect
  - reversed_cause
  - faulty_measure
  - misleading_statistic
  - failed_analogy
  - plan_obstacle
  - plan_side_effect
  - doubtful_prediction
  - misread_evidence
strategyNote: |-
  An argument moves from evidence to a conclusion that says a little more than the evidence does. To weaken it, you need a new fact that ==lets the evidence stand and makes the conclusion less likely==.
  1. Find the conclusion and note its exact limits: which people, which period, which result. For a plan, the conclusion is that it will achieve its stated aim.
  2. Ask the question that suits the argument. For a cause: what else differed, and which came first? For a survey or a figure: who was counted, how, and out of how many? For an analogy or a forecast: what is different this time? For a plan: what has to go right?
  3. Notice the background details. In harder questions, the answer looks harmless until you ==join it to a fact in the passage==.
  4. Test each option by finishing the sentence “If so, the conclusion is in doubt because…”. If you have to invent a further fact to finish it, move on.
  Take every option as true, however surprising. The answer does not have to disprove the conclusion; it only has to give a real reason for doubt.
  The commonest trap is bad news about a different claim, such as a high cost when the aim is safety. Others are an objection that the passage has already closed off, a factor that affects both groups equally, and a difference that points the wrong way and so helps the argument. Always check the direction before you choose.
workedExamples:
  - level: easy
    problem: |-
      A sweet shop began packing its laddoos in printed tins in October, at the start of the wedding season. It sold twice as many laddoos that month as in September. The owner concludes that the tins have made the laddoos more popular.
      A. The tins cost three times as much as the old cardboard boxes.
      B. The shop’s sales of sweets still packed in cardboard also doubled in October.
      C. A few customers have said that the tins are hard to open.
      D. A rival shop sells more laddoos than this one does.
    prompt: Which option, if true, most weakens the owner’s conclusion?
    steps:
      - heading: Find the conclusion
        text: The owner says that the tins caused the rise in sales. The claim is about popularity, not profit.
      - heading: Ask what else changed
        text: The tins arrived together with the wedding season, which could raise the sales of any sweet.
      - heading: Clear the traps
        text: A concerns cost. C is a small complaint that leaves the rise unexplained. D compares two shops, when the argument compares two months.
      - heading: Choose the answer
        text: Sweets with no new packing did just as well, so ==the season can explain the whole rise==. The answer is B.
  - level: medium
    problem: |-
      A college wants to shorten the lunchtime queue in its canteen, where students pay at one counter and then collect a freshly made dosa at another. It will install a second cash till, which will double the number of students who can pay each minute. Students will therefore get their lunch sooner.
      A. The second till will need an extra cashier on the payroll.
      B. Many students bring lunch from home because they dislike dosas.
      C. Even now, students who have paid stand waiting for the cooks to catch up.
      D. The canteen is almost empty at breakfast and in the evening.
    prompt: Which option, if true, most strongly suggests that the plan will fail?
    steps:
      - heading: State the aim
        text: The plan succeeds only if students get their food sooner. Paying sooner is merely the means.
      - heading: Trace the stages
        text: There are two stages, paying and collecting. Speeding up the first helps only if the second can keep pace.
      - heading: Clear the traps
        text: A is a cost, and the aim is speed. B describes students who are not in the queue and will not join it. D is about the wrong time of day.
      - heading: Choose the answer
        text: If the cooks are already behind, ==a faster till only moves the queue to the other counter==. The answer is C.
  - level: hard
    problem: |-
      An insurer’s motor policies pay for a repair only when it costs more than ₹10,000, so owners do not report smaller jobs. Last year, owners of the Corvina hatchback made half as many claims per thousand cars as owners of other hatchbacks. The insurer concludes that the Corvina is involved in fewer accidents.
      A. Far fewer Corvinas are insured with the company than other hatchbacks.
      B. Corvinas are driven further each year than other hatchbacks are.
      C. Corvina owners are more likely than others to be hurt when a crash occurs.
      D. Body panels and lamps for the Corvina are unusually cheap to replace.
    prompt: Which option, if true, most weakens the insurer’s conclusion?
    steps:
      - heading: Spot the shift
        text: The evidence counts claims, but the conclusion is about accidents. Look for a way in which an accident can fail to become a claim.
      - heading: Use the background detail
        text: The passage supplies one. A repair that costs ₹10,000 or less is never reported.
      - heading: Check the tempting options
        text: A is closed off, because the figures are per thousand cars. B makes the low claim rate more impressive without showing any uncounted accidents. C concerns how bad the accidents are, not how frequent.
      - heading: Join the two facts
        text: With cheap parts, ==more of the Corvina’s accidents fall below the limit== and go unrecorded. It could have just as many accidents and still produce fewer claims. The answer is D.
