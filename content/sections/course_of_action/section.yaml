skills:
  - matching_the_cause
  - right_target
  - timing
  - already_tried
  - proportion
  - practical_limits
  - side_effects
  - reading_evidence
  - limiting_harm
directions: >-
  Take the facts as true and judge each action alone. An action follows if, on those facts, it
  addresses the problem’s cause or harm and is both practical and proportionate.
strategyNote: |-
  Nearly every action on offer is something that a sensible official might do somewhere. Your task is to decide whether it would ==help with this problem, on these facts==.
  1. Name the harm and its cause. If the cause is not stated, see where the evidence points: who is affected, who is spared, and when the trouble began.
  2. Note the limits, such as a deadline, a shortage or a remedy that has already failed.
  3. Imagine action I carried out. Does it remove the cause or reduce the harm? Does it reach the right people in time?
  4. Check its size. It should not do more damage than it prevents, or reward the very behaviour that it is meant to stop.
  5. Start afresh with II. Two actions can both follow even if one is better, or would make the other unnecessary.
  An action need not solve the whole problem. Relief for the victims counts, and so does preventing a repeat. To reject an action, you should be able to ==point to the detail that defeats it==: wrong cause, wrong group, too late, already tried, unworkable or out of proportion.
  Do not judge by tone. A ban, a closure or a recall is right when the danger is serious and the measure is aimed at it. An inquiry is useless when the answer is already known, and training does nothing for people who know what to do but gain by not doing it. Beware, too, of an action that repeats the words of the problem while changing nothing, and do not dismiss one merely because it works indirectly.
workedExamples:
  - level: easy
    problem: |-
      Three children have been hurt on a park slide whose metal surface has split, leaving a sharp edge. All three were using it in the normal way.
      I. The park should close the slide until the surface is replaced.
      II. The park should put up a board showing children how to use the slide properly.
    prompt: Which of the courses of action follows?
    steps:
      - heading: Name the cause
        text: The injuries come from a split in the metal, not from anything that the children did.
      - heading: Test the closure
        text: It keeps children off the sharp edge, covers only the faulty slide and ends with the repair. I follows.
      - heading: Test the board
        text: It sounds harmless, but ==the injured children were already using the slide properly==. II would have saved none of them.
      - heading: Give the answer
        text: Only I follows.
  - level: medium
    problem: |-
      A college’s scholarship applicants must upload an income certificate by Friday, or the state portal will reject them. Forty have not done so, because the revenue office, which alone issues the certificates, has shut for a fortnight.
      I. The college should send the forty students a daily reminder of the deadline.
      II. The college should keep its computer room open late this week for uploads.
    prompt: Which of the courses of action follows?
    steps:
      - heading: Find the obstacle
        text: The students have no certificate, and cannot get one before Friday.
      - heading: Try the reminder
        text: A reminder helps people who have forgotten. These students are waiting for an office to reopen.
      - heading: Try the longer hours
        text: More computer time helps people with a document in hand. Here ==there is nothing to upload==.
      - heading: Give the answer
        text: Neither follows. A request to extend the deadline would have fitted the facts.
  - level: hard
    problem: |-
      A bakery’s loaves are suddenly coming out flat. It has just changed its flour supplier and moved its yeast to a shelf above the ovens. Its second branch, which gets the same new flour and keeps yeast from the same batch in a refrigerator, has had no trouble.
      I. The bakery should go back to its former flour supplier.
      II. The bakery should replace the yeast on the shelf and store the new stock somewhere cool.
    prompt: Which of the courses of action follows?
    steps:
      - heading: List the suspects
        text: Two things changed together, the flour and the place where the yeast is kept.
      - heading: Use the comparison
        text: The second branch bakes good loaves with the new flour. ==What both branches share cannot explain why only one fails==, so I has the wrong cause.
      - heading: Check what differs
        text: The yeast came from one batch but has been stored differently. II removes the stock that has been kept hot and protects its replacement.
      - heading: Give the answer
        text: Only II follows.
