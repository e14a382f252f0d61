skills:
  - quantifiers
  - conditional_chains
  - only_and_unless
  - alternatives
  - comparisons
  - rates_and_counts
  - overlapping_groups
  - applying_rules
  - timelines
  - limits_of_evidence
directions: >-
  Take the stated facts as true and the stated rules as obeyed. Judge each conclusion alone: it follows
  only if it must be true given the statement. “Some” means at least one; “most”, over half.
strategyNote: |-
  A conclusion follows only when the statement leaves it no way of being false. Being likely, sensible or true in real life is not enough. So do not ask whether a conclusion sounds right; ==try to build a case in which it fails== while every stated fact stays true.
  1. Mark the words that set limits: all, most, some, only, unless, at least, before.
  2. Turn each rule into “if this, then that”. “Only members may borrow” means that if you may borrow, you are a member. “No entry unless you have a pass” means that if you entered, you had a pass.
  3. Join facts that share a term. With figures, check what each is a share of, and try a group of 100.
  4. Look for a counterexample to I. If one exists, I does not follow.
  5. Start afresh with II. Both and Neither are as common as the other answers.
  In these questions “some” means at least one and possibly all, and “most” means more than half. Facts are taken as true and rules as obeyed.
  The usual traps are reading a rule backwards, treating a requirement as a guarantee, mistaking a share for a number, and taking one event after another as proof of a cause. Remember that a rule does work in reverse when both parts are denied: if every member has a card, anyone without a card is not a member. Finally, ==do not judge by tone==. A sweeping “every” can be fully proved, and a modest “some” can have no support at all.
workedExamples:
  - level: easy
    problem: |-
      A swimming club lets only those who have passed its deep-water test use the diving board. Meher has passed the test, and her brother has not.
      I. Meher is allowed to use the diving board.
      II. Her brother is not allowed to use the diving board.
    prompt: Which of the conclusions follows?
    steps:
      - heading: Rewrite the rule
        text: If you may use the board, you have passed the test. Passing is ==a requirement, not a guarantee==.
      - heading: Test the first conclusion
        text: The club could also have a minimum age that Meher has not reached. The statement stays true and I is false, so I does not follow.
      - heading: Test the second conclusion
        text: Her brother lacks something that every user of the board must have. No further fact could get him on to it.
      - heading: Give the answer
        text: Only II follows.
  - level: medium
    problem: |-
      A bakery sold more loaves in June than in May, although brown loaves fell from a half of the loaves sold to two-fifths.
      I. The bakery sold fewer brown loaves in June than in May.
      II. The bakery sold more loaves of other kinds in June than in May.
    prompt: Which of the conclusions follows?
    steps:
      - heading: Separate share from number
        text: The total rose by an unknown amount. The brown share fell, so the share of other kinds rose from a half to three-fifths.
      - heading: Try some figures
        text: Take 100 loaves in May and 200 in June. Brown loaves go from 50 to 80, which is a counterexample to I.
      - heading: Test the second conclusion
        text: Other kinds took ==a larger share of a larger total==. Their number must have risen, whatever figures you choose.
      - heading: Give the answer
        text: Only II follows.
  - level: hard
    problem: |-
      Most of the singers in a college choir can read music, but most of the college’s students who can read music are not in the choir. The choir is open only to students of the college.
      I. The students who can read music outnumber the singers in the choir.
      II. Most of the students outside the choir can read music.
    prompt: Which of the conclusions follows?
    steps:
      - heading: Find the shared group
        text: Both facts concern the same people, the choir singers who read music. Suppose that there are 20 of them.
      - heading: Size the two groups
        text: Those 20 are over half of the choir, so it has fewer than 40 singers. They are under half of the music readers, who must number more than 40.
      - heading: Check that it generalises
        text: Any figure in place of 20 works in the same way. ==The same people are most of one group and a minority of the other==, so the second group is larger and I follows.
      - heading: Test the second conclusion
        text: There could be 30 music readers among 2,000 students outside the choir. II has turned “most” back to front.
      - heading: Give the answer
        text: Only I follows.
