skills:
  - causal_error
  - unrepresentative_sample
  - conditional_logic
  - numbers_and_chance
  - part_and_whole
  - shifted_meaning
  - false_choice
  - irrelevant_appeal
  - unproved_claim
  - faulty_comparison
strategyNote: |-
  A flaw is a fault in the step from evidence to conclusion. The facts may all be true, and the conclusion may even happen to be right. Your task is to say ==why these facts do not establish that conclusion==.
  1. Find the conclusion, and separate the reasons given for it from the background.
  2. Accept the facts, and imagine a case in which the conclusion is still false.
  3. Put the error into your own words before reading the options. Has a count become a rate, a requirement become a guarantee, or a special group come to stand for everyone?
  4. Match each part of an abstract option to the text. If it mentions “two senses of a term”, name the term and both senses.
  5. Put two questions to your choice: ==does the author really do this, and does it damage the argument?==
  Judge the reasoning, not the opinion. An argument is not at fault for ignoring something that would make no difference to its conclusion.
  The commonest trap is a real fallacy that this author does not commit. Mentioning a person’s motive is not always a personal attack, and quoting a survey is not always a sampling error. Other wrong options describe the right error backwards, raise a doubt that the text has already settled, or criticise a bolder conclusion than the one drawn.
workedExamples:
  - level: easy
    problem: |-
      A museum asked people leaving its late-night opening whether they found evening visits convenient. Nine in ten said yes. The director concludes that most of the city’s residents find evening visits convenient.
      A. It assumes that what is convenient must also be enjoyable.
      B. It generalises from people who are especially likely to hold the view reported.
      C. It assumes that late openings have increased attendance.
      D. It relies on the opinion of an unqualified authority.
    prompt: Which option best describes the flaw in the director’s reasoning?
    steps:
      - heading: Compare the two groups
        text: The evidence is about people at a late-night opening. The conclusion is about all the city’s residents.
      - heading: Ask who is missing
        text: Anyone who cannot go out in the evening was not there to be asked.
      - heading: Check the other options
        text: The director says nothing about enjoyment or attendance, and quotes no authority.
      - heading: Choose the answer
        text: The answer is B. ==The way the sample was chosen favoured one reply.==
  - level: medium
    problem: |-
      The inspector said that the cinema could not reopen unless its wiring was replaced. The owner, who has long complained that the inspector is too fussy, has now replaced all of it. So the cinema is sure to be allowed to reopen.
      A. It dismisses a ruling by criticising the person who made it.
      B. It assumes that what is true of some of the wiring is true of all of it.
      C. It treats one way of securing a result as the only way of securing it.
      D. It treats the removal of one obstacle as the removal of every obstacle.
    prompt: Which option identifies the error in the argument?
    steps:
      - heading: Restate the rule
        text: Without new wiring, there is no reopening. That makes the wiring necessary, but does not say that it is enough.
      - heading: Build a counterexample
        text: The wiring is new, but the fire exits are blocked. Every stated fact holds, and the cinema stays shut.
      - heading: Watch the direction
        text: Option C describes the reverse error. Rewiring really is required, so the author is not ignoring another way to reopen.
      - heading: Clear the background
        text: The owner’s grumble is not used as a reason, and all the wiring was replaced.
      - heading: Choose the answer
        text: The answer is D. ==A requirement has been treated as a guarantee.==
  - level: hard
    problem: |-
      A college asked every one of its students how many people were in his or her tutorial group. Each student belongs to exactly one group, and all answered accurately. The average of the answers was 24. So the college’s claim that its groups have an average of 15 members must be false.
      A. It relies on a sample of students that may be unrepresentative.
      B. It assumes that students learn better in small groups than in large ones.
      C. It uses a method that counts large groups more often than small ones.
      D. It rejects a claim because the college has an interest in making it.
    prompt: Which option most accurately describes the flaw?
    steps:
      - heading: Name the two averages
        text: The college’s figure is an average over groups. The survey’s figure is an average over students.
      - heading: Try small numbers
        text: Take three groups of 30 and five groups of 6. That is 120 students in eight groups, an average of 15. But ninety students answer “30” and only thirty answer “6”, so the average answer is 24. Both figures can be true.
      - heading: Test the best rival
        text: A survey invites the charge of a biased sample. But every student was asked, so nobody was left out. The trouble lies in how the answers were combined.
      - heading: Clear the other two
        text: The author says nothing about how well students learn, and never mentions the college’s motives.
      - heading: Choose the answer
        text: The answer is C. ==A group of thirty is reported thirty times==, which pulls the survey’s average up.
