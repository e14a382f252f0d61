skills:
  - reported_view
  - quoted_rule
  - checkable_record
  - inferred_cause
  - inferred_past
  - inferred_present
  - prediction
  - verdict_with_figures
  - implied_verdict
  - recommendation
directions: >-
  Classify each statement by its main claim. A Fact (F) can be checked by observation or records,
  including records of what someone said. An Inference (I) is a conclusion about the unknown, drawn
  from something known. A Judgement (J) expresses the writer’s approval, disapproval or
  recommendation.
strategyNote: |-
  You are not being asked whether a statement is true. You are being asked ==what the writer is doing==: reporting something, working something out, or taking a side.
  1. Find the main claim. Set aside the opening “since” or “with” phrase and any figures that merely support it.
  2. Ask whether the writer approves, disapproves or recommends. If so, it is a Judgement, however many numbers come with it.
  3. Ask whether the claim goes beyond its evidence, to a future event, an unseen cause, an unrecorded past or people who were never counted. If so, it is an Inference, however confident it sounds.
  4. If a document, a measurement or a witness would settle the claim as it stands, it is a Fact.
  5. Compare the sequences. Start with the statement you are surest of, then spend your time where the remaining sequences differ.
  The convention is that only the writer’s own claim counts. “The fee is unfair” is a Judgement, but “the union called the fee unfair” is a Fact, because you can check what the union said. The same goes for a reported forecast or a quoted rule.
  The usual trap is to classify by a single word. “Must” can state a rule (Fact), a deduction (Inference) or a demand (Judgement). “Should” can mean “is expected to”. “Therefore” can introduce advice. And ==a verdict needs no “good” or “bad”==: words such as “deserves”, “owes”, “squandered” and “too many” deliver one just as well.
workedExamples:
  - level: easy
    problem: |-
      1. The town’s swimming pool sold 900 season tickets in the first week of April.
      2. Closing the pool every Sunday is a foolish way to save on wages.
      3. With schools about to break up, the morning sessions are likely to be full by May.
      4. The swimming coach told a reporter that the changing rooms were a disgrace.
      Sequences:
      A. FJIJ
      B. FJIF
      C. FIJF
      D. IJFJ
    prompt: Which sequence classifies the four statements?
    steps:
      - heading: Start with the plainest
        text: Ticket sales are recorded, so statement 1 is a Fact. “Foolish” is the writer’s own disapproval, so statement 2 is a Judgement. That leaves FJIJ and FJIF.
      - heading: Confirm the forecast
        text: Statement 3 moves from the known school calendar to unknown attendance in May. It is an Inference, as both remaining sequences say.
      - heading: Ask who is speaking
        text: “A disgrace” is the coach’s opinion. The writer claims only ==that the coach said it==, which can be checked. Statement 4 is a Fact, and the answer is B, FJIF.
  - level: medium
    problem: |-
      1. Under the zoo’s licence, every enclosure must be inspected by a vet once a month.
      2. The otters must have left through the drain, as the fence is intact and the grating is loose.
      3. The zoo must stop treating repairs as something that can wait for a good year.
      4. Two of the five otters were found in a nearby canal on Tuesday morning.
      Sequences:
      A. JIJF
      B. FIJF
      C. FFJF
      D. JFJF
    prompt: Which sequence classifies the four statements?
    steps:
      - heading: See where sequences differ
        text: All four agree that statement 3 is a Judgement and statement 4 a Fact. The work lies in the first two, and both use “must”.
      - heading: Read the first “must”
        text: In statement 1 the obligation belongs to the licence. You could read the licence and check, so this is a Fact. In statement 3, by contrast, the demand is the writer’s own.
      - heading: Read the second “must”
        text: Nobody saw the otters leave. Statement 2 ==works out their route from the fence and the grating==, so it is an Inference. The answer is B, FIJF.
  - level: hard
    problem: |-
      1. That the observatory’s clock will never run again is the conclusion recorded in a repairer’s report of 1998.
      2. Its wheels being numbered in two different styles, the clock passed through a second workshop at some point.
      3. The 26 years that the clock has spent in a crate are 26 more than its maker’s work deserved.
      4. The pendulum, 1.4 metres long, is stored separately in the director’s office.
      Sequences:
      A. IIJF
      B. IFFF
      C. FIJF
      D. FFFF
    prompt: Which sequence classifies the four statements?
    steps:
      - heading: Find the main verb
        text: Statement 1 opens like a prediction, but its main claim is that a report of 1998 records this conclusion. The report can be read, so it is a Fact.
      - heading: Separate evidence from claim
        text: In statement 2 the numbering can be seen, but the second workshop cannot. It is ==a conclusion drawn from the numbering==, even though no “so” or “probably” warns you.
      - heading: Look past the figures
        text: The 26 years in statement 3 can be checked. What the maker’s work “deserved” cannot, and that is the point of the sentence. It is a Judgement.
      - heading: Give the answer
        text: Statement 4 gives a length and a location, both open to observation. The answer is C, FIJF.
