skills:
  - rebutted_view
  - intermediate_step
  - recommendation
  - prediction
  - explanation
  - concession
  - evaluation
  - limited_claim
  - implied_conclusion
strategyNote: |-
  The main conclusion is ==the claim that the rest of the passage is there to support==. It can come first, last or in the middle, and it can be advice, a forecast, an explanation or a plain statement of fact.
  1. Sort out the voices. Set aside views that the author only reports, and points granted with “admittedly” or “true”.
  2. Mark every claim for which a reason is given. There are often two.
  3. Apply the therefore test. Read “X, therefore Y” and then “Y, therefore X”. The version that matches the author’s reasoning ==ends in the main conclusion==.
  4. Spell out short verdicts. If the author says “I doubt it” or “That is a mistake”, work out exactly what is being doubted or rejected.
  5. Choose the option that matches this claim in subject and strength.
  Judge an option by its role, not by its truth. The author may firmly believe three of the four options. If the stem says that the conclusion is unstated, choose the claim that draws all the premises together.
  The commonest trap is an intermediate conclusion, often placed last and introduced by “so” or “therefore”. A sentence with “should” can also be a mere premise. Beware of sensible advice that the author never gives, and of options that turn “this has not been proved” into “this is false”.
workedExamples:
  - level: easy
    problem: |-
      Some members want the club to sell its old billiards table. That would be unwise. The table is a fine piece of work, admittedly in need of a new cloth, but what matters is that it brings people in on weekday evenings, when the canteen would otherwise be empty.
      A. The billiards table needs to be given a new cloth.
      B. The club would do better to keep the billiards table.
      C. The billiards table is good for the canteen’s trade.
      D. The club should put the billiards table up for sale.
    prompt: Which option states the main conclusion?
    steps:
      - heading: Sort out the voices
        text: Selling is what some members want, so D is not the author’s view. “Admittedly” marks A as a point granted in passing.
      - heading: Spell out the verdict
        text: “That would be unwise” means that selling the table would be unwise.
      - heading: Find its support
        text: Why would it be unwise? Because the table brings the canteen customers. That makes C the reason.
      - heading: Choose the answer
        text: The answer is B. ==The short second sentence is the conclusion==, and the long third one supports it.
  - level: medium
    problem: |-
      The ferry will not be running by Monday. Its new propeller shaft arrives only on Saturday night, and a shaft should never be fitted in a hurry. The work takes three days when done properly, which is how this yard always does it. So the boat will still be in dock on Tuesday.
      A. A propeller shaft should be fitted without haste.
      B. The ferry’s passengers should make other arrangements.
      C. The ferry service will not have resumed by Monday.
      D. The repair yard can be trusted to do its work properly.
    prompt: Which option best expresses the conclusion of the argument as a whole?
    steps:
      - heading: Mark the supported claims
        text: Reasons are given for two claims, that the boat will be in dock on Tuesday and that it will not be running by Monday.
      - heading: Apply the therefore test
        text: “It will still be in dock on Tuesday, therefore it will not be running by Monday” works. The reverse does not, so the closing “so” marks only a step.
      - heading: Check the advice
        text: A and D help to establish how long the repair will take. B is sensible, but the author never says it.
      - heading: Choose the answer
        text: The answer is C. ==A sentence with “should” can support a plain forecast.==
  - level: hard
    problem: |-
      The auctioneer says that the violin must be Italian, since its wood grew in the Italian Alps. It may be Italian, but he is not entitled to his certainty. Alpine spruce was sold to workshops all over Europe, and those workshops used it in instruments of every grade. The source of the wood is thus a poor guide to where a violin was made.
      A. The violin was probably made somewhere other than Italy.
      B. The origin of its timber says little about where a violin was made.
      C. The auctioneer is wrong about where the violin’s wood grew.
      D. The auctioneer has not established that the violin is Italian.
    prompt: Which option most accurately expresses the main conclusion?
    steps:
      - heading: Find what is disputed
        text: The author never disputes that the wood is Alpine, which removes C. Nor does the author say where the violin was probably made, only that it may be Italian, which removes A.
      - heading: Compare the two survivors
        text: B restates the last sentence, and D restates “he is not entitled to his certainty”. The author believes both.
      - heading: Apply the therefore test
        text: Wood is a poor guide, therefore the auctioneer, who relied on it, has not proved his case. The general claim is there to settle the particular dispute.
      - heading: Choose the answer
        text: The answer is D. ==Rejecting someone’s proof is different from rejecting their claim.==
