skills:
  - weighing_consequences
  - indirect_effects
  - neighbouring_proposal
  - same_either_way
  - circular_reasoning
  - popularity_and_authority
  - testing_analogies
  - stated_conditions
  - reading_evidence
  - direction_of_support
directions: >-
  Take each argument’s facts as true and judge it alone. A strong argument gives a relevant, weighty
  and sound reason for its own Yes or No to this exact proposal.
strategyNote: |-
  You are not being asked whether the proposal is a good one. You are being asked whether each argument gives a reason that ==a fair-minded decision maker would have to weigh==. A Yes and a No can both be strong, and two arguments for your own side can both be weak.
  1. Pin down the proposal: who must do what, with which limits, and in place of what.
  2. Accept the facts in argument I, but not its “so” or “which shows”. The reasoning is what you are testing.
  3. Picture the world with the measure and without it. Does the gain or harm described differ between the two?
  4. Check that the difference matters, and that it points to the side the argument takes.
  5. Start afresh with II. Never use one argument to answer the other.
  A strong argument need not settle the matter. A weak one has ==a defect that you can name==: it discusses a different proposal, describes something that happens either way, overlooks a stated condition, repeats itself, follows the crowd, or leans on a faulty comparison.
  Do not judge by the type of argument alone. Another city’s experience is strong when it reports a result under similar conditions, and weak when it reports only that the city has acted. An analogy is strong when the two cases share the feature that matters. Figures can be the best evidence or the best disguise, so ask what they are being compared with.
workedExamples:
  - level: easy
    problem: |-
      Should a town’s swimming pool employ a lifeguard for its early morning session?
      I. Yes, that session is used mainly by beginners, and two of them nearly drowned last year with nobody on duty to help.
      II. No, the morning session has been run without a lifeguard since the pool opened, and a settled arrangement is best left alone.
    prompt: Which of the arguments is strong?
    steps:
      - heading: Pin down the proposal
        text: One session, which now has no lifeguard, would be given one.
      - heading: Test the first argument
        text: It names a serious danger in that very session, and a lifeguard would reduce it. I is strong.
      - heading: Test the second argument
        text: It says that the arrangement is old, but not that it is safe or that changing it would do harm. ==Habit alone is not a reason==.
      - heading: Give the answer
        text: Only I is strong.
  - level: medium
    problem: |-
      A college posts its degree certificates to graduates. Should it switch from ordinary post to a tracked courier?
      I. No, a paper certificate can be forged with an office printer, which leaves employers unsure whether to trust it.
      II. Yes, colleges that issue digital certificates have cut the time taken to verify a degree from weeks to minutes.
    prompt: Which of the arguments is strong?
    steps:
      - heading: See what changes
        text: Only the method of delivery changes. The certificate stays on paper.
      - heading: Compare the two worlds
        text: Forgery is a real problem, but ==it is the same with the courier and without==. I gives no reason to prefer ordinary post.
      - heading: Match benefit to proposal
        text: Quick verification comes from digital certificates, which nobody has proposed. II supports a different measure.
      - heading: Give the answer
        text: Neither argument is strong.
  - level: hard
    problem: |-
      To cut breakages, should a crockery warehouse pay a bonus to the packing team that reports the fewest broken pieces each month?
      I. Yes, the team that reported the fewest breakages last year was also the best paid, which shows that a bonus makes packers careful.
      II. No, teams count their own breakages, and a cracked plate sealed into a carton cannot be traced to those who packed it.
    prompt: Which of the arguments is strong?
    steps:
      - heading: Read the exact terms
        text: The aim is fewer breakages, but the reward is for fewer reported breakages.
      - heading: Examine the evidence
        text: We are not told that the best-paid team’s pay depended on breakages. It may simply be the most experienced team, so I shows nothing about a bonus.
      - heading: Follow the incentive
        text: II looks like a remark on procedure. Put it beside the bonus, though, and ==the easiest way to win is to hide the damage== and send it to customers.
      - heading: Give the answer
        text: Only II is strong.
