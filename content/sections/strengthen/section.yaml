skills:
  - alternative_ruled_out
  - confirming_pattern
  - fair_sample
  - sound_statistic
  - sound_analogy
  - workable_plan
  - sound_prediction
  - supporting_principle
  - corroborating_evidence
strategyNote: |-
  Every argument leaves a gap between its evidence and its conclusion. The answer to a strengthen question is a new fact that ==narrows that gap==, even a little. It does not have to prove anything.
  1. Find the conclusion and note its limits: which people, which period, which result. For a plan, the conclusion is that it will achieve its stated aim.
  2. Say what a sceptic would reply. Something else caused it; the sample was lopsided; the two cases differ; the plan will meet an obstacle.
  3. Look for an option that answers the sceptic. It may remove a rival explanation, show the effect appearing just where the supposed cause is strongest, or reveal that the result came in spite of a handicap.
  4. Read each option together with the background details. In harder questions the answer looks neutral, or even harmful, until you ==join it to a fact in the passage==.
  5. If the options are principles, check every condition against the facts. A fine principle is useless when the case does not meet its terms.
  Take each option as true, and ask only whether it makes this conclusion likelier than it was. If you must invent a further fact to make an option work, leave it.
  The commonest trap is good news about a different claim, such as low cost when the aim is speed. Others are a fact that suits the rival explanation equally well, reassurance on a point that the passage has already settled, and a difference that points the wrong way.
workedExamples:
  - level: easy
    problem: |-
      A barber put a bench and an awning outside his shop in March, so that customers could wait in the shade. He had a fifth more customers in April than in February. He concludes that the waiting area brought in the extra custom.
      A. The bench and the awning cost less than he had expected.
      B. The other barbers in the street had no more customers in April than in February.
      C. Many people have their hair cut more often when the weather turns hot.
      D. Customers who have a shave spend more than those who have only a haircut.
    prompt: Which option, if true, most strengthens the barber’s conclusion?
    steps:
      - heading: Find the conclusion
        text: The barber says that the waiting area caused the rise in customers. He makes no claim about profit.
      - heading: Hear the sceptic
        text: April differs from February in many ways. Perhaps every barber is busier then.
      - heading: Clear the traps
        text: A and D concern money, not the number of customers. C offers another cause for the rise, so it weakens the argument.
      - heading: Choose the answer
        text: Barbers with the same season and the same street saw no rise, so ==the time of year is unlikely to be the cause==. The answer is B.
  - level: medium
    problem: |-
      A hostel’s rooftop tank runs dry on most mornings. The pump that fills it works only while the town mains are flowing, from two until five in the afternoon, and switches itself off when the tank is full. The warden plans to install a second tank beside the first, and expects the morning shortage to ease.
      A. The pump usually switches itself off at about three o’clock.
      B. The pump is usually still running when the mains stop flowing.
      C. A second tank would cost less than a more powerful pump.
      D. The town mains seldom flow for the full three hours.
    prompt: Which option, if true, gives the most reason to expect the plan to work?
    steps:
      - heading: State the aim
        text: The plan works if more water is on the roof each morning. A second tank helps only if there is water to put in it.
      - heading: Use the background detail
        text: The pump stops when the tank is full, and the mains flow until five. The time at which it stops therefore shows whether storage or supply is the limit.
      - heading: Check the direction
        text: B suggests that even one tank is not being filled, and D suggests a poor supply. Both count against the plan. C is about cost.
      - heading: Choose the answer
        text: If the tank is full by three, ==two hours of supply are going unused==, and a second tank could hold that water. The answer is A.
  - level: hard
    problem: |-
      A publisher’s proofreaders work faster and miss more errors as a deadline approaches. Last year, some books were proofread on paper and the rest on screen. An independent check of every book found fewer remaining errors per page in those read on paper. The managing editor concludes that reading on paper helps proofreaders to catch errors.
      A. The books read on paper were, on average, the shorter ones.
      B. The books read on paper had come from the most careful typesetter.
      C. The books read on paper tended to reach the proofreaders late.
      D. The books read on paper went on to receive the better reviews.
    prompt: Which option, if true, most strengthens the editor’s conclusion?
    steps:
      - heading: Find the gap
        text: The two sets of books may have differed in some way other than paper and screen. Any difference that favoured the paper books would explain the result away.
      - heading: Test each difference
        text: A does not help, because errors were counted per page. B suggests that the paper books had fewer errors to begin with, which weakens the argument. D concerns how the books were received, not how well they were checked.
      - heading: Join the two facts
        text: C sounds like bad news. But books that arrive late are read close to the deadline, when proofreaders miss more.
      - heading: Choose the answer
        text: The paper books came out cleaner ==in spite of a handicap==, which makes a real benefit from paper more likely. The answer is C.
