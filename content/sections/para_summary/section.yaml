skills:
  - claim_and_limit
  - rebutted_view
  - causal_explanation
  - distinction
  - lesson_from_example
  - trade_off
  - recommendation
  - research_finding
  - change_over_time
strategyNote: |-
  A good summary gives ==the main claim and its essential qualification, with nothing added==. Several options may sound wise, and more than one may be true to some sentence of the paragraph. Only one says what the whole paragraph was written to say.
  1. Read the paragraph before the options, and ask what each sentence is doing: reporting a view, giving an example, granting a point or making the claim.
  2. Find the turn. After “but”, “yet” or “however”, the author often leaves other people’s views and begins to give their own.
  3. If the paragraph tells a story, state the lesson without the names and numbers.
  4. Say the point in one sentence of your own, including any limit that the author puts on it.
  5. ==Check both halves of every option.== A correct opening is often joined to a reason or condition that the author never gave.
  Judge by the paragraph alone. An option may drop examples and use quite different words, but it may not change the strength of the claim or bring in outside knowledge.
  The usual traps are a detail promoted to main point, a view that the author reports only to reject, a cause swapped with its effect, and a familiar opinion on the topic that this paragraph does not express. A balanced tone proves nothing: “X, though Y” is wrong if Y is the wrong qualification.
workedExamples:
  - level: easy
    problem: |-
      Nobody expected to miss lighthouse keepers once the lamps could run themselves, and the lamps have indeed burned as steadily as ever. But keepers also noticed overturned dinghies, reported fog banks and gave tea to stranded walkers. None of this was in their job description, so none of it was counted when the posts were abolished.
      A. Automatic lighthouses have proved less dependable than the keepers whom they replaced.
      B. Automation took over the keepers’ official task but not the other useful things they did.
      C. Lighthouse keepers spent too much of their time on matters outside their official duties.
      D. Keepers should be brought back to lighthouses on coasts that are popular with walkers.
    prompt: Which option best summarises the paragraph?
    steps:
      - heading: Find the turn
        text: The first sentence grants that the lamps work. “But” introduces what was lost.
      - heading: Say it yourself
        text: The machines do the listed job, while ==the unlisted services have disappeared==.
      - heading: Test the options
        text: A contradicts “as steadily as ever”. C turns praise into a complaint. D is advice that the author never gives.
      - heading: Choose the answer
        text: The answer is B, which keeps both the concession and the loss.
  - level: medium
    problem: |-
      Auctions are said to reveal what a thing is worth. When bidders want a painting for their own walls, perhaps they do, since each knows her own pleasure. But when firms bid for a quarry, the stone is worth much the same to all of them, and they differ only in their guesses about how much there is. The prize then goes to whoever has guessed highest, and the highest of many guesses is usually too high.
      A. Auctions reveal true value, provided that enough bidders take part in them.
      B. Auctions lead buyers to overpay, because competition makes them emotional.
      C. Auctions suit works of art, whose buyers know how much they will enjoy them.
      D. Auctions tend to overprice things whose common value the bidders must estimate.
    prompt: Which option best captures the essence of the passage?
    steps:
      - heading: Separate the two cases
        text: The painting has a different value for each bidder. The quarry has one value, which nobody knows.
      - heading: Locate the emphasis
        text: The painting is a concession, marked by “perhaps”. The argument is about the quarry, so C promotes a detail.
      - heading: Check both halves
        text: B starts well, but ==its reason is not the author’s==, and it ignores the exception. A adds a condition that the passage does not offer.
      - heading: Choose the answer
        text: The answer is D. It gives the claim and says where the claim applies.
  - level: hard
    problem: |-
      A town that has had no fire for thirty years begins to wonder why it pays for so many inspectors. The inspectors can point to no blaze that they prevented, since a prevented blaze leaves nothing to point to. They may, of course, really be unnecessary; some precautions are. The difficulty is that the town’s record would look just the same either way.
      A. Successful precautions are bound to be abandoned, because people forget the dangers that led to them.
      B. A long spell without disaster shows that precautions are working, although the public seldom sees this.
      C. An absence of disasters cannot by itself show whether the precautions against them are effective or needless.
      D. Precautions whose benefits cannot be demonstrated are often needless, although officials will defend them.
    prompt: Which option best captures the author’s position?
    steps:
      - heading: Resist the familiar moral
        text: The opening suggests a well-known story about ungrateful citizens. A and B both complete that story from memory.
      - heading: Notice the concession
        text: The author allows that the inspectors may be unnecessary, which rules out B. “May” and “some” do not support the verdict in D.
      - heading: Read the last sentence
        text: The record ==would look just the same either way==. The point is about what the evidence can show, and A’s forecast is never made.
      - heading: Choose the answer
        text: The answer is C, the only option that leaves the question as open as the author does.
