skills:
  - audience_response
  - means_to_end
  - feasibility
  - presupposition
  - evidence_link
  - comparison_basis
  - other_routes
  - value_premise
  - condition_direction
directions: >-
  Accept the stated facts and judge each assumption alone. It is implicit only if it is unstated and
  the speaker must take it for granted for the message or reasoning to make sense.
strategyNote: |-
  Every notice, order, advertisement or remark leaves something unsaid. Your task is to find what the speaker ==must be taking for granted==, which is much less than everything the speaker might agree with.
  1. Name the act and its purpose. Is the speaker warning, selling, planning or drawing a conclusion, and to what end?
  2. Note the limits in the wording: which people, which period, and whether the claim is about a number or a share.
  3. Deny assumption I. If a speaker who believed the denial could no longer sensibly say these words, it is implicit.
  4. Do the same for II, forgetting your verdict on I. Both and Neither are as common as the other answers.
  An assumption has to be both unstated and needed. Something the speaker says outright is not an assumption, and neither is a likely cause, a likely result or a fact that would merely help.
  Do not judge by single words. A speaker who promises to reach every customer may really need an “all”, while a mild “some” may be quite unnecessary. The usual traps are a motive that the speaker never gave, a condition turned back to front, and a claim about the wrong group. In comparisons, ==check which way the denial cuts==: if it leaves the speaker better off, the claim was never needed.
workedExamples:
  - level: easy
    problem: |-
      A sign at a petrol pump reads: “Next fuel 140 km. Check your tank before you drive on, and avoid being stranded.”
      I. Some drivers have been stranded on this road in the past year.
      II. Not every passing vehicle has enough fuel for another 140 km.
    prompt: Which of the assumptions is implicit?
    steps:
      - heading: Name the purpose
        text: The sign is a warning, meant to stop drivers from running dry before the next pump.
      - heading: Deny the first claim
        text: Suppose nobody has been stranded this year. The sign still makes sense as a precaution, so I is not needed, mild though it sounds.
      - heading: Deny the second claim
        text: Suppose every vehicle has fuel enough for the distance. Then ==there is nobody to warn==, and the sign is pointless.
      - heading: Give the answer
        text: Only II is implicit.
  - level: medium
    problem: |-
      The secretary of a housing society says: “We have pushed a copy of the new parking rules under the door of every occupied flat, so all our car owners have now been sent one.”
      I. All the society’s car owners live in its flats.
      II. Most of the car owners will read the new rules.
    prompt: Which of the assumptions is implicit?
    steps:
      - heading: Find the gap
        text: The evidence is about occupied flats, but the conclusion is about all car owners.
      - heading: Test the sweeping claim
        text: If even one owner parks there but lives elsewhere, the delivery to the flats has missed that person. ==A conclusion about all needs an assumption about all==, so I is implicit.
      - heading: Test the modest claim
        text: The secretary says only that the owners have been sent a copy. That would stay true if hardly anyone read it.
      - heading: Give the answer
        text: Only I is implicit.
  - level: hard
    problem: |-
      A caterer remarks: “At the same heat, the new boiler brought its water to the boil in twenty minutes, while the old one took thirty. The new one evidently heats water more efficiently.”
      I. The new boiler did not contain much more water than the old one.
      II. The water in the new boiler was not much warmer to begin with.
    prompt: Which of the assumptions is implicit?
    steps:
      - heading: See the comparison
        text: The caterer credits the shorter time to the boiler. Both claims look like conditions of a fair test, which makes it tempting to accept both.
      - heading: Deny the first claim
        text: If the new boiler held much more water and still finished first, it did even better than the caterer thinks. ==This denial helps the speaker==, so I is not needed.
      - heading: Deny the second claim
        text: If its water started out much warmer, the head start could account for the ten minutes, and the timing would show nothing about the boiler.
      - heading: Give the answer
        text: Only II is implicit. A speaker needs to rule out only those differences that could explain the result away.
