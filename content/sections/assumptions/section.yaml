skills:
  - missing_link
  - alternative_cause
  - representative_sample
  - valid_measure
  - comparable_cases
  - rate_and_number
  - plan_feasibility
  - offsetting_effect
  - overlooked_possibility
  - absence_of_evidence
strategyNote: |-
  An assumption is something that the author never says but cannot do without. You are not looking for the option that would help the argument most. You are looking for ==the one that has to be true== if the evidence is to support the conclusion.
  1. Find the conclusion and note its exact limits: which people, which period, which measure.
  2. List the evidence, including details that seem to be mere background. In harder questions, one of them opens the gap.
  3. Ask how the evidence could be true and the conclusion still false. Look for another cause, an unusual sample, a misleading measure or a step in a plan that might fail.
  4. Negate each option that tempts you. “Some” becomes “none”, “all” becomes “not all”, and “does not” becomes “does”.
  5. Choose the option ==whose negation breaks the argument==.
  Take the stated facts as true. The right answer need not prove the conclusion, and it often does no more than shut out one objection.
  The commonest trap is an option that would be welcome but goes further than the argument needs. Others concern a group or period that the evidence leaves out, defend a claim that the author never made, or deal with a worry that the text has already settled. Check the direction too: if negating an option makes the conclusion more likely, the author is certainly not assuming it.
workedExamples:
  - level: easy
    problem: |-
      A sweet shop loses customers every evening because the queue at its only till is so long. The owner has bought a second till, and says that the evening queue will now move faster.
      A. The second till is a faster model than the first.
      B. Someone will be available to work the second till in the evening.
      C. The extra sales will cover the price of the second till.
      D. The shop is busier in the evening than at any other time.
    prompt: Which option does the owner’s argument assume?
    steps:
      - heading: Find the conclusion
        text: The claim is only that the evening queue will move faster. Nothing is said about profit, so the price of the till does not matter.
      - heading: Spot the gap
        text: The evidence is that a till has been bought. The conclusion needs it to be in use.
      - heading: Negate the tempting options
        text: If the new till is no faster than the old one, two tills still beat one. If lunchtime is even busier, the evening queue can still improve. If nobody can work the till in the evening, nothing changes.
      - heading: Choose the answer
        text: The answer is B. The owner needs ==someone to work the second till==.
  - level: medium
    problem: |-
      A college moved its statistics class from 8 a.m. to 11 a.m. this year. The lecturer and the examination paper stayed the same, and the average mark rose from 54 to 63. The dean concludes that the later hour helped students to learn the subject.
      A. Students learn every subject better at 11 a.m. than at 8 a.m.
      B. This year’s students were not considerably weaker at mathematics than last year’s.
      C. This year’s students did not obtain the questions from last year’s class.
      D. No other change would have raised the marks by more.
    prompt: Which option does the dean’s argument depend on?
    steps:
      - heading: Separate claim from evidence
        text: The evidence is a rise in marks. The claim is that the later hour improved learning, so other explanations of the rise must be false.
      - heading: Reread the background
        text: Using the same paper sounds like a fair test. It also means that last year’s students knew what would be asked.
      - heading: Check the direction
        text: Negate the option about mathematics. If weaker students scored higher, the dean’s case is better still, so it is not assumed.
      - heading: Drop the overstatements
        text: The dean speaks of one subject, and says that the change helped, not that it was the best possible change.
      - heading: Choose the answer
        text: The answer is C. If the questions were passed on, ==marks could rise with no extra learning==.
  - level: hard
    problem: |-
      A town pays its refuse contractor by the tonne, weighing each lorry as it enters the dump. Households leave their rubbish out in open baskets. In July, the wettest month, the lorries bring in a fifth more weight than in March, although they serve the same homes. Evidently these households throw away more in July.
      A. Households do not burn more of their rubbish in July than in March.
      B. The lorries do not make more trips in July than in March.
      C. The contractor’s costs are not higher in July than in March.
      D. Rubbish does not gain much weight between being put out and being collected.
    prompt: Which option is an assumption that the argument requires?
    steps:
      - heading: Name the two quantities
        text: The evidence is the weight that reaches the dump. The conclusion is about the amount that households throw away.
      - heading: Combine the details
        text: The baskets are open and July is the wettest month. Together, these facts suggest that the lorries may be carrying rainwater.
      - heading: Test the best rival
        text: If households burn more in July and still send more to the dump, they are discarding even more than the figures show. That negation helps the argument.
      - heading: Clear the other two
        text: More trips are just what more rubbish would require, and the contractor’s costs do not affect what the scales read.
      - heading: Choose the answer
        text: The answer is D. If rubbish gains much weight while it waits, ==the extra fifth may be water==.
